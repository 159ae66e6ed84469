// A tab's list of things that the user adds, each with an `id`.
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useScrollProps } from './useScrollProps';

/**
 * Rows differ in height, so no single scroll can find the end of a long list. Rows added since the list
 * was opened stand at its top instead, newest first, and the list scrolls there when it gains one.
 */
export default function RowList({ rows, ...props }) {
  const [oldIds] = useState(() => new Set(rows.map(({ id }) => id)));
  const data = useMemo(() => {
    const isOld = ({ id }) => oldIds.has(id);
    return [...rows.filter((row) => !isOld(row)).reverse(), ...rows.filter(isOld)];
  }, [oldIds, rows]);

  const list = useRef(null);
  const lastCount = useRef(rows.length);
  useEffect(() => {
    if (rows.length > lastCount.current)
      list.current.scrollToOffset({ offset: 0, animated: false });
    lastCount.current = rows.length;
  }, [rows.length]);

  return (
    <FlatList
      ref={list}
      {...useScrollProps({ hasBar: true })}
      data={data}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      {...props}
    />
  );
}
