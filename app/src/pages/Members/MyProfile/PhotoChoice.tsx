import { LIMITS } from '@foyer/core/members/fields';
import type { Profile } from '@foyer/core/members/profile';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useStrings } from '@/hooks/useLanguage';
import { profileStrings } from '@/i18n/members';
import { pickPhoto } from '@/services/members/photos';
import { useSetPhotoMutation } from '@/store/members/profiles';
import { tw } from '@/utils/tw';

import { Avatar } from '../shared/Avatar';
import { ProblemNotice, type Failure } from '../shared/problems';

const LARGEST_BASE64 = Math.ceil(LIMITS.photoBytes / 3) * 4;

/** A photo is saved as soon as it is chosen. */
export function PhotoChoice({ profile }: { profile: Profile }): ReactNode {
  const strings = useStrings(profileStrings);
  const [setPhoto, { isLoading }] = useSetPhotoMutation();
  const [failure, setFailure] = useState<Failure>();

  const change = async (base64?: string): Promise<void> =>
    setFailure((await setPhoto(base64)).error);

  async function choose(): Promise<void> {
    const base64 = await pickPhoto().catch(() => setFailure('invalidPhoto'));
    if (!base64) return;
    if (base64.length > LARGEST_BASE64) setFailure('tooLarge');
    else await change(base64);
  }

  return (
    <>
      <View style={tw`flex-row items-center gap-md`}>
        <Avatar member={profile} isLarge />
        <View style={tw`flex-1 items-start`}>
          <Button
            icon="image-outline"
            label={strings.choosePhoto}
            isBusy={isLoading}
            onPress={() => void choose()}
          />
          {profile.photoUrl !== undefined && (
            <Button kind="text" label={strings.removePhoto} onPress={() => void change()} />
          )}
        </View>
      </View>
      <ProblemNotice failure={failure} />
    </>
  );
}
