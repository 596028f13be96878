import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/hooks/useLanguage';
import { useLastSync } from '@/hooks/useLastSync';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { selectIsOffline, selectStorageProblem } from '@/store/status';
import { syncProgramme } from '@/store/sync';
import { tw } from '@/utils/tw';

import { IconButton } from './IconButton';
import { IconLine } from './IconLine';

/** Says when the programme shown is a saved copy, and when the device's storage fails. */
export function StatusBanner(): ReactNode {
  const strings = useStrings(commonStrings);
  const isOffline = useAppSelector(selectIsOffline);
  const storageProblem = useAppSelector(selectStorageProblem);

  return (
    <>
      {isOffline && <OfflineLine />}
      {storageProblem && (
        <View role="alert" style={tw`mx-md mb-sm px-md py-sm rounded-md bg-card`}>
          <IconLine icon="warning-outline" color="redText" text={strings.storage[storageProblem]} />
        </View>
      )}
    </>
  );
}

function OfflineLine(): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(commonStrings);
  const lastSync = useLastSync();
  if (lastSync === undefined) return null;
  return (
    <View role="status" style={tw`flex-row items-center mx-md mb-sm pl-md rounded-md bg-card`}>
      <View style={tw`flex-1 py-xs`}>
        <IconLine
          icon="cloud-offline-outline"
          text={`${strings.offline} · ${strings.lastSync(lastSync)}`}
        />
      </View>
      <IconButton
        icon="refresh"
        color="secondary"
        label={strings.retry}
        onPress={() => void dispatch(syncProgramme())}
      />
    </View>
  );
}
