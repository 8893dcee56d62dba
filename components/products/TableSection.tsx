import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { Section } from '../common/Section';

interface TableSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  footer?: ReactNode;
}

/** A card of ruled rows. Without rows, the whole section is left out. */
export function TableSection<Row>({
  title,
  rows,
  renderRow,
  footer,
}: TableSectionProps<Row>): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Card className="px-3.5">
        {rows.map((row, index) => (
          <View
            key={index}
            accessible
            className={`flex-row items-center gap-3 py-2.5 ${index > 0 ? 'border-t border-border' : ''}`}
          >
            {renderRow(row)}
          </View>
        ))}
      </Card>
      {footer}
    </Section>
  );
}
