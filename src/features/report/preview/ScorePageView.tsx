import { View } from 'react-native';

import { BarList } from './BarList';
import { PaperLabel, PaperSection, PaperText } from './Paper';
import { TrendChart } from './TrendChart';
import type { ScorePage } from '../buildScorePage';

function Figures({ figures }: Pick<ScorePage, 'figures'>) {
  return (
    <View className="flex-row rounded-field border border-border px-1 py-2">
      {figures.map(({ label, value, detail }) => (
        <View key={label} accessible className="flex-1">
          <PaperLabel align="center">{label}</PaperLabel>
          <PaperLabel variant="title" color="primary" align="center">
            {value}
          </PaperLabel>
          <PaperLabel color="textSubtle" align="center">
            {detail}
          </PaperLabel>
        </View>
      ))}
    </View>
  );
}

/** A phone has no room for the dates beside the cells, so they are above them. */
function TableRow({ dates, cells }: ScorePage['table']['rows'][number]) {
  return (
    <View accessible className="border-t border-border py-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <PaperText color="textSubtle">{dates[0]}</PaperText>
        <PaperText color="textSubtle">{dates[1]}</PaperText>
      </View>
      <TableCells cells={cells} />
    </View>
  );
}

function TableCells({ cells }: { cells: string[] }) {
  return (
    <View className="flex-row">
      {cells.map((cell, index) => (
        <PaperLabel key={index} font="sansMedium" className="flex-1">
          {cell}
        </PaperLabel>
      ))}
    </View>
  );
}

export function ScorePageView({ page }: { page: ScorePage }) {
  const { figures, distribution, trend, table, method } = page;
  return (
    <>
      <Figures figures={figures} />
      <PaperSection title={distribution.title}>
        <BarList bars={distribution.bars} />
      </PaperSection>
      <TrendChart trend={trend} />
      <PaperSection title={table.title}>
        <View accessible className="pb-1">
          <PaperText color="textSubtle">{table.dateHeading}</PaperText>
          <TableCells cells={table.cellHeadings} />
        </View>
        {table.rows.map((row) => (
          <TableRow key={row.dates[0]} {...row} />
        ))}
      </PaperSection>
      <PaperText color="textSubtle">{method}</PaperText>
    </>
  );
}
