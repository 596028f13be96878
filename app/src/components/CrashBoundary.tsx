import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { reportCrash } from '@/services/crashReports';
import { tw } from '@/utils/tw';

import { EmptyState } from './EmptyState';

interface Props {
  /** The way back: called before the children are drawn afresh. */
  onLeave: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly leave = (): void => {
    this.props.onLeave();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? <CrashNotice onLeave={this.leave} /> : this.props.children;
  }
}

function CrashNotice({ onLeave }: Pick<Props, 'onLeave'>): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <View style={tw`flex-1 bg-ground`}>
      <EmptyState
        icon="alert-circle-outline"
        title={strings.crashTitle}
        text={strings.crashText}
        action={{ label: strings.toProgramme, onPress: onLeave }}
      />
    </View>
  );
}
