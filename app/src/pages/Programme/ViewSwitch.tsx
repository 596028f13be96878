import { VIEWS, type ProgrammeView } from '@foyer/core/programme/views';
import { memo, type ReactNode } from 'react';

import { ChipSwitch } from '@/components/ChipStrip';
import { useStrings } from '@/hooks/useLanguage';
import { programmeStrings } from '@/i18n/programme';

interface Props {
  view: ProgrammeView;
  onChoose: (view: ProgrammeView) => void;
}

export const ViewSwitch = memo(function ViewSwitch({ view, onChoose }: Props): ReactNode {
  const strings = useStrings(programmeStrings);
  return (
    <ChipSwitch
      label={strings.viewSwitch}
      choices={VIEWS.map(value => ({ value, label: strings.views[value] }))}
      chosen={view}
      onChoose={onChoose}
    />
  );
});
