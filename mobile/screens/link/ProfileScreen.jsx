/** Profile setup: a name, and whether this user tracks a cycle. */
import { profileSchema } from '@couple-wallet/core/accounts/schemas';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { updateProfile } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { useConfirmedSignOut } from '@/hooks/settings/signOut';
import { useText } from '@/locales';
import { ProfilePicture } from '../auth/Pictures';
import { Poster } from '../auth/Poster';
import { Submit, checkedBy } from '../auth/parts';
import LostCopy from '../sync/LostCopy';
import NeedsALook from '../sync/NeedsALook';

export function ProfileScreen() {
  const { t } = useText();
  const askAndSignOut = useConfirmedSignOut();
  const form = useForm({
    initial: { displayName: '', isTracker: null },
    onSubmit: checkedBy(profileSchema, updateProfile),
  });
  return (
    <Poster picture={<ProfilePicture />} title={t('link.profileTitle')}>
      <LostCopy />
      <NeedsALook />
      <Field
        label={t('link.displayName')}
        hint={t('link.displayNameHint')}
        autoComplete="nickname"
        {...form.field('displayName')}
      />
      <ChipGroup
        label={t('link.tracks')}
        hint={t('link.tracksHint')}
        options={[
          { value: true, label: t('link.tracksYes') },
          { value: false, label: t('link.tracksNo') },
        ]}
        {...form.field('isTracker')}
      />
      <Submit form={form} label={t('common.continue')} />
      <Button label={t('link.signOut')} variant="text" small onPress={askAndSignOut} />
    </Poster>
  );
}
