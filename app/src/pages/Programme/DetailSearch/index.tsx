import {
  countFilters,
  NO_FILTERS,
  toggleValue,
  type Filters,
  type ListField,
} from '@foyer/core/programme/filters';
import { dayToOpen } from '@foyer/core/time/today';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useFestivalDay';
import { useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { filterStrings } from '@/i18n/filters';
import { programmeStrings } from '@/i18n/programme';
import { tw } from '@/utils/tw';

import { useFilterChoices } from '../useFilterChoices';
import { ChoiceGroup } from './ChoiceGroup';
import { Field } from './Field';
import { TimePicker } from './TimePicker';

interface Props {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

/** Edits a draft of the filters. Nothing changes until Apply. */
export function DetailSearch({ filters, onApply, onClose }: Props): ReactNode {
  const strings = useStrings(filterStrings);
  const { reset } = useStrings(programmeStrings);
  const choices = useFilterChoices();
  const firstDay = dayToOpen(useProgramme().days, useToday());
  const [draft, setDraft] = useState(filters);
  const count = countFilters(draft);

  const group = (field: ListField, foldsFrom?: string): ReactNode => (
    <ChoiceGroup
      title={strings.fields[field]}
      choices={choices[field]}
      chosen={draft[field]}
      foldsFrom={foldsFrom}
      onToggle={value => setDraft(last => toggleValue(last, field, value))}
    />
  );
  const picker = (bound: 'from' | 'to'): ReactNode => (
    <TimePicker
      label={strings[bound]}
      minute={draft[bound]}
      onChange={minute => setDraft(last => ({ ...last, [bound]: minute }))}
    />
  );
  const buttons = (
    <View style={tw`flex-row flex-wrap gap-sm`}>
      <Button label={reset} onPress={() => setDraft(NO_FILTERS)} style={tw`grow`} />
      <Button
        kind="primary"
        label={count > 0 ? `${strings.apply} (${count})` : strings.apply}
        onPress={() => onApply(draft)}
        style={tw`grow-2`}
      />
    </View>
  );

  return (
    <Sheet title={strings.title} onClose={onClose} footer={buttons}>
      {group('days', firstDay)}
      <Field title={strings.time}>
        <View style={tw`flex-row gap-sm pt-xs`}>
          {picker('from')}
          {picker('to')}
        </View>
      </Field>
      {group('venueIds')}
      {group('countries')}
      {group('sectionIds')}
    </Sheet>
  );
}
