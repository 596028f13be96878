import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

import { space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ListPosition } from '@/store/settings';

import { AppText } from './AppText';

export interface Row {
  key: string;
  /** Rows of one type recycle each other's views. */
  type: string;
}

export interface RowListHandle {
  jumpTo(key: string): void;
  jumpToTop(): void;
}

interface Props<Item extends Row> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached' | 'refreshControl'
> {
  rows: readonly Item[];
  /** Read once, when the list appears. */
  startAt?: ListPosition;
  /** Called when scrolling has come to rest. */
  onMoved?: (position: ListPosition) => void;
  paddingRight?: number;
  ref?: Ref<RowListHandle>;
}

const AT_REST_MS = 200;
const NO_AUTOMATIC_SCROLLING = { disabled: true };

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => row.type;

/** Every long list: recycled rows, pull-to-refresh, clear of the tab bar, able to keep its place. */
export function RowList<Item extends Row>({
  rows,
  startAt,
  onMoved,
  paddingRight = space.md,
  ref,
  ...rest
}: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomInset() + space.md;
  const [start] = useState(() => ({
    offset: startAt?.offset ?? 0,
    index: rows.findIndex(row => row.key === startAt?.anchor),
  }));

  useImperativeHandle(ref, () => ({
    jumpTo: key =>
      void list.current?.scrollToIndex({
        index: rows.findIndex(row => row.key === key),
        animated: false,
      }),
    jumpToTop: () => list.current?.scrollToTop({ animated: false }),
  }));
  useEffect(() => () => clearTimeout(restTimer.current), []);

  const reportAtRest = (): void => {
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      if (!list.current) return;
      const offset = Math.max(0, Math.round(list.current.getAbsoluteLastScrollOffset()));
      onMoved?.({ offset, anchor: list.current.props.data?.[topRowOf(list.current)]?.key });
    }, AT_REST_MS);
  };
  const restoreOffset = (): void => {
    if (start.index < 0 && start.offset > 0)
      list.current?.scrollToOffset({ offset: start.offset, animated: false });
  };

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      initialScrollIndex={start.index > 0 ? start.index : undefined}
      onLoad={restoreOffset}
      onScroll={onMoved && reportAtRest}
      maintainVisibleContentPosition={NO_AUTOMATIC_SCROLLING}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingLeft: space.md, paddingRight, paddingBottom }}
      {...rest}
    />
  );
}

/** A row with only a sliver in view does not count, or each restart would creep up by one. */
function topRowOf<Item>(list: FlashListRef<Item>): number {
  const index = list.getFirstVisibleIndex();
  const layout = list.getLayout(index);
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return layout && layout.y + layout.height / 2 < top ? index + 1 : index;
}

export function RowHeading({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="heading" level={2} style={{ paddingTop: space.md, paddingBottom: space.sm }}>
      {text}
    </AppText>
  );
}
