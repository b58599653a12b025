import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';

import type { Frame } from '@/components/Measured';
import { space } from '@/config/spacing';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { isPagePadlocked } from '@/rules/access';
import type { WorkbookKey } from '@/rules/workbooks';
import { loadPageSummaries } from '@/store/page';
import { selectSubscribed } from '@/store/subscription';
import type { PageSummary, Workbook } from '@/types/records';

import { PageTile, TILE_ASPECT } from './PageTile';

const GAP = space.md;
/** Pages are read a batch at a time around the ones in view, so years of them cost nothing. */
const BATCH = 30;

interface Props {
  workbookKey: WorkbookKey;
  workbook: Workbook;
  columns: number;
  frame: Frame;
  onOpen: (index: number) => void;
}

function usePagesAround(workbook: Workbook, batch: number): PageSummary[] {
  const dispatch = useFarmDispatch();
  const [pages, setPages] = useState<PageSummary[]>([]);
  useEffect(() => {
    void dispatch(loadPageSummaries(workbook.id, (batch - 1) * BATCH, 3 * BATCH)).then(setPages);
  }, [dispatch, workbook, batch]);
  return pages;
}

export function PageGrid({ workbookKey, workbook, columns, frame, onOpen }: Props): ReactElement {
  const subscribed = useFarmSelector(selectSubscribed);
  const tileWidth = Math.floor((frame.width - GAP) / columns - GAP);
  const rowHeight = Math.ceil(tileWidth / TILE_ASPECT) + GAP;
  const rowCount = Math.ceil(workbook.pageCount / columns);

  // Opens with the next page to play in the last whole row in view.
  const nextRow = Math.floor((workbook.firstNewIndex ?? workbook.pageCount - 1) / columns);
  const [firstRow] = useState(
    Math.max(0, nextRow + 1 - Math.max(1, Math.floor(frame.height / rowHeight))),
  );
  const batchAt = (row: number): number => Math.floor((row * columns) / BATCH);
  const [batch, setBatch] = useState(batchAt(firstRow));
  const pages = usePagesAround(workbook, batch);

  function renderRow({ item: row }: { item: number }): ReactElement {
    return (
      <View style={[styles.row, { height: rowHeight }]}>
        {pages
          .filter(({ index }) => Math.floor(index / columns) === row)
          .map((page) => (
            <PageTile
              key={page.index}
              {...page}
              padlocked={isPagePadlocked(
                { workbook: workbookKey, ...page },
                page.state,
                subscribed,
              )}
              width={tileWidth}
              onOpen={onOpen}
            />
          ))}
      </View>
    );
  }

  return (
    <VirtualizedList<number>
      testID="workbook-pages"
      style={frame}
      data={pages}
      getItemCount={() => rowCount}
      getItem={(_, row) => row}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      keyExtractor={String}
      renderItem={renderRow}
      initialScrollIndex={firstRow}
      initialNumToRender={Math.ceil(frame.height / rowHeight) + 1}
      windowSize={3}
      onScroll={({ nativeEvent }) => setBatch(batchAt(nativeEvent.contentOffset.y / rowHeight))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingHorizontal: GAP },
});
