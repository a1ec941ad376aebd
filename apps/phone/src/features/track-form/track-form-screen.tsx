import type { ReactNode } from 'react';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';

const backdropHeight = 300;

interface TrackFormScreenProps {
  coverUrl: string | undefined;
  header: ReactNode;
  offlineMessage: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A form with the track's cover as its backdrop. */
export function TrackFormScreen({
  coverUrl,
  header,
  offlineMessage,
  footer,
  children,
}: TrackFormScreenProps): ReactNode {
  return (
    <FormScreen
      backdrop={<CoverBackdrop url={coverUrl} height={backdropHeight} />}
      header={
        <>
          {header}
          <OfflineBanner message={offlineMessage} />
        </>
      }
      footer={footer}
    >
      {children}
    </FormScreen>
  );
}
