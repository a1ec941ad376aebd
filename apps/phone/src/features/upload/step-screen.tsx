import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHardwareBack } from '../../navigation/use-hardware-back.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { draftSteps, type Draft } from '../drafts/draft-store.ts';
import { TrackFormScreen } from '../track-form/track-form-screen.tsx';
import { UploadProgress } from './upload-progress.tsx';

export interface StepProps {
  draft: Draft;
  coverUri: string | undefined;
}

interface StepScreenProps extends Partial<StepProps> {
  title: string;
  description?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of each Upload step. There is no `draft` until an audio file is picked. */
export function StepScreen({
  draft,
  coverUri,
  title,
  description,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const router = useRouter();
  const showToast = useShowToast();
  const { draftStore } = useUserServices();
  const titleVariant = useIsNarrowWindow() ? 'title' : 'display';
  const stepIndex = draftSteps.indexOf(draft?.step ?? 'audio');

  function goBack(): void {
    const previousStep = draftSteps[stepIndex - 1];
    if (draft && previousStep) void draftStore.updateDraft(draft.id, { step: previousStep });
    else router.back();
  }

  useHardwareBack(goBack);

  function closeDraft(): void {
    showToast({ message: 'Draft saved in My Tracks' });
    router.back();
  }

  const saveButton = (
    <Pressable accessibilityLabel="Save draft" onPress={closeDraft} style={styles.saveButton}>
      <Text variant="label">Save draft</Text>
    </Pressable>
  );

  return (
    <TrackFormScreen
      coverUrl={coverUri}
      offlineMessage="Uploading needs a connection. Your draft is kept."
      header={
        <>
          <ScreenHeader
            variant="compact"
            title={`Step ${stepIndex + 1} of ${draftSteps.length}`}
            backIcon={stepIndex === 0 ? 'close' : 'back'}
            onBack={goBack}
            actions={draft && saveButton}
          />
          <View style={styles.segments}>
            {draftSteps.map((step, index) => (
              <View key={step} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
            ))}
          </View>
        </>
      }
      footer={
        <>
          {draft && <UploadProgress draft={draft} />}
          {footer}
        </>
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant={titleVariant}>
          {title}
        </Text>
        {description !== undefined && <Text>{description}</Text>}
      </View>
      {children}
    </TrackFormScreen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: size.touchTarget, justifyContent: 'center' },
  segments: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: color.outline },
  reachedSegment: { backgroundColor: color.accent },
  heading: { gap: spacing.xs, marginTop: spacing.sm },
});
