import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/shared/components/ui';
import type { MessageKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/useTranslation';

export interface TableColumn<Item> {
  titleKey: MessageKey;
  /** The column's relative width. */
  flex: number;
  isNumeric?: boolean;
  renderCell(item: Item): ReactNode;
}

function TableCells<Item>({
  columns,
  renderCell,
}: {
  columns: TableColumn<Item>[];
  renderCell(column: TableColumn<Item>): ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-5">
      {columns.map((column) => (
        <View
          key={column.titleKey}
          className={column.isNumeric ? 'items-end' : 'items-start'}
          style={{ flex: column.flex }}
        >
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

export function TableHeader<Item>({
  columns,
  className,
}: {
  columns: TableColumn<Item>[];
  className?: string;
}): ReactNode {
  const t = useTranslation();
  return (
    <View className={className}>
      <TableCells
        columns={columns}
        renderCell={({ titleKey }) => (
          <Text variant="tinyStrong" color="textSecondary">
            {t(titleKey)}
          </Text>
        )}
      />
    </View>
  );
}

export function TableRow<Item>({
  columns,
  item,
  onPress,
}: {
  columns: TableColumn<Item>[];
  item: Item;
  onPress?(): void;
}): ReactNode {
  function renderCell(column: TableColumn<Item>): ReactNode {
    const content = column.renderCell(item);
    return typeof content === 'string' ? (
      <Text variant={column.isNumeric ? 'bodyStrong' : 'body'} className="max-w-full">
        {content}
      </Text>
    ) : (
      content
    );
  }
  const cells = <TableCells columns={columns} renderCell={renderCell} />;
  return onPress ? (
    <Touchable onPress={onPress} className="-my-3 min-h-11 justify-center py-3">
      {cells}
    </Touchable>
  ) : (
    cells
  );
}
