import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconLine } from '@/components/IconLine';
import { useFeedback } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { useLastSync } from '@/hooks/useLastSync';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { infoStrings } from '@/i18n/info';
import { syncProgramme } from '@/store/sync';
import { tw } from '@/utils/tw';

export function RefreshCard(): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(infoStrings);
  const common = useStrings(commonStrings);
  const { notify } = useFeedback();
  const lastSync = useLastSync();
  const isRunning = useAppSelector(state => state.status.sync === 'running');
  const refresh = async (): Promise<void> =>
    notify({ text: strings.refreshed[await dispatch(syncProgramme())] });

  return (
    <View style={tw`gap-md p-md rounded-lg bg-card`}>
      <IconLine
        icon="time-outline"
        text={lastSync ? common.lastSync(lastSync) : strings.neverRefreshed}
      />
      <Button
        icon="refresh"
        label={strings.refresh}
        isBusy={isRunning}
        onPress={() => void refresh()}
      />
    </View>
  );
}
