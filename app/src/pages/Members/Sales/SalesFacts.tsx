import type { SalesInfo } from '@foyer/core/members/sales';
import { countryName } from '@foyer/core/names/names';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconLine } from '@/components/IconLine';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { salesStrings } from '@/i18n/members';
import { tw } from '@/utils/tw';

export function SalesFacts({ sales }: { sales: SalesInfo }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(salesStrings);
  // A kind of right that has no translation is shown as the editor wrote it.
  const rightsNames = new Map(Object.entries(strings.rightsTypes));
  const rights = sales.rightsTypes.map(type => rightsNames.get(type.toLowerCase()) ?? type);
  const territories = sales.territoriesAvailable.map(code => countryName(code, language));

  return (
    <View style={tw`gap-md`}>
      <View>
        <AppText variant="bodyStrong" selectable>
          {sales.salesCompany}
        </AppText>
        {sales.contactText !== '' && (
          <AppText variant="small" color="secondary" selectable>
            {sales.contactText}
          </AppText>
        )}
      </View>
      {territories.length > 0 && (
        <Fact label={strings.territories}>
          <AppText variant="smallStrong" selectable>
            {territories.join(', ')}
          </AppText>
        </Fact>
      )}
      {rights.length > 0 && (
        <Fact label={strings.rights}>
          <View style={tw`flex-row flex-wrap gap-xs`}>
            {rights.map((name, place) => (
              <Badge key={place} label={name} />
            ))}
          </View>
        </Fact>
      )}
      {sales.screenerAvailable ? (
        <IconLine icon="play-circle" color="text" text={strings.screener} />
      ) : (
        <IconLine icon="remove-circle-outline" text={strings.noScreener} />
      )}
    </View>
  );
}

/** The label stands above its value, which can be dozens of countries long. */
function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={tw`gap-xs`}>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}
