import type { ReactNode } from 'react';
import { BioField } from './bio-field.tsx';
import { DisplayNameField } from './display-name-field.tsx';
import { GenresField } from './genres-field.tsx';
import { HandleField } from './handle-field.tsx';
import { LinksField } from './links-field.tsx';
import type { ProfileFieldProps } from './profile-form-values.ts';
import { ProfilePreview } from './profile-preview.tsx';
import { RolesField } from './roles-field.tsx';

export function ProfileFields({ control, hasBio }: ProfileFieldProps & { hasBio: boolean }): ReactNode {
  return (
    <>
      <ProfilePreview control={control} />
      <HandleField control={control} />
      <DisplayNameField control={control} />
      {hasBio && <BioField control={control} />}
      <RolesField control={control} />
      <GenresField control={control} />
      <LinksField control={control} />
    </>
  );
}
