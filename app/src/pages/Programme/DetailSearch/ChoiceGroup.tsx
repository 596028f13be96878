import type { Choice } from '@foyer/core/programme/filterChoices';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useStrings } from '@/hooks/useLanguage';
import { filterStrings } from '@/i18n/filters';
import { tw } from '@/utils/tw';

import { Field } from './Field';

interface Props {
  title: string;
  choices: readonly Choice[];
  chosen: readonly string[];
  /** The first value that a folded group shows. */
  foldsFrom?: string;
  onToggle: (value: string) => void;
}

const MOST_UNFOLDED = 12;
const SHOWN_WHEN_FOLDED = 6;

/** A multi-select of chips. A long one is folded to a few, and never hides what is chosen. */
export function ChoiceGroup({ title, choices, chosen, foldsFrom, onToggle }: Props): ReactNode {
  const strings = useStrings(filterStrings);
  const [isUnfolded, setIsUnfolded] = useState(false);
  // Fixed at the moment of folding, so that a chip does not vanish under the finger that clears it.
  const [kept, setKept] = useState(chosen);
  if (choices.length === 0) return null;

  const isLong = choices.length > MOST_UNFOLDED;
  const wanted = choices.findIndex(({ value }) => value === foldsFrom);
  const first = Math.max(0, Math.min(wanted, choices.length - SHOWN_WHEN_FOLDED));
  const isShown = ({ value }: Choice, place: number): boolean =>
    !isLong ||
    isUnfolded ||
    kept.includes(value) ||
    (place >= first && place < first + SHOWN_WHEN_FOLDED);
  const foldLabel = isUnfolded ? strings.showFewer : strings.showAll(choices.length);

  return (
    <Field title={title}>
      <View style={tw`flex-row flex-wrap gap-x-sm`}>
        {choices.filter(isShown).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={chosen.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {isLong && (
          <Button
            kind="text"
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            label={foldLabel}
            aria-label={`${foldLabel}: ${title}`}
            aria-expanded={isUnfolded}
            onPress={() => {
              setKept(chosen);
              setIsUnfolded(!isUnfolded);
            }}
            style={tw`px-xs`}
          />
        )}
      </View>
    </Field>
  );
}
