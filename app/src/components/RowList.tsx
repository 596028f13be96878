import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

import { space } from '@/constants/theme';
import { useListFrame } from '@/hooks/useListFrame';
import type { ListPosition } from '@/store/settings';

import { AppText } from './AppText';

export interface Row {
  key: string;
  /** Rows of one type recycle each other's views. */
  type?: string;
}

export interface RowListHandle {
  jumpTo(key: string): void;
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
// A screenful in one pass; each further pass has to measure the rows again.
const FIRST_PASS = { initialDrawBatchSize: 12 };

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => row.type ?? 'row';

/** Every long list: it recycles its rows and can keep its place. */
export function RowList<Item extends Row>({
  rows,
  startAt,
  onMoved,
  paddingRight,
  ref,
  ...rest
}: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const frame = useListFrame(paddingRight);
  const [start] = useState(() => ({
    offset: startAt?.offset ?? 0,
    index: rows.findIndex(row => row.key === startAt?.anchor),
  }));

  useImperativeHandle(ref, () => ({
    jumpTo(key) {
      const index = rows.findIndex(row => row.key === key);
      if (list.current) showAtTop(list.current, index);
    },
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
  const settleAtStart = (): void => {
    if (!list.current) return;
    if (start.index < 0 && start.offset > 0)
      list.current.scrollToOffset({ offset: start.offset, animated: false });
    // A list too short to scroll sends no scroll event, and would leave its first rows blank.
    if (start.index > 0 && spareHeight(list.current) <= 0)
      void list.current.scrollToIndex({ index: 0, animated: false });
  };

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      initialScrollIndex={start.index > 0 ? start.index : undefined}
      onLoad={settleAtStart}
      onScroll={onMoved && reportAtRest}
      maintainVisibleContentPosition={NO_AUTOMATIC_SCROLLING}
      overrideProps={FIRST_PASS}
      {...frame}
      {...rest}
    />
  );
}

function spareHeight<Item>(list: FlashListRef<Item>): number {
  return list.getChildContainerDimensions().height - list.getWindowSize().height;
}

/** For one of the last rows, `scrollToIndex` would stop short and leave it under the tab bar. */
function showAtTop<Item>(list: FlashListRef<Item>, index: number): void {
  if ((list.getLayout(index)?.y ?? 0) > Math.max(0, spareHeight(list)))
    list.scrollToEnd({ animated: false });
  else void list.scrollToIndex({ index, animated: false });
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
