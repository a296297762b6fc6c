import {
  type ListReading,
  previewUnits,
  readUnit,
  readUnitList,
  readUnitRange,
  type UnitPreview,
} from '@smart-home/domain/rules/unitLists';
import type { UnitSource } from '@smart-home/domain/rules/unitTables';
import { useMemo, useState } from 'react';

export type Mode = 'one' | 'range' | 'list';
export type Typed = Record<'unit' | 'from' | 'to' | 'list', string>;

export interface NewUnits {
  reading: ListReading;
  preview: UnitPreview;
  /** Titles and headings that are not being added. */
  skipped: string[];
  leftOut: string[];
  chooseSource: (source: UnitSource) => void;
  leaveOut: (labels: string[]) => void;
  addSkipped: () => void;
}

const headingsOf = ({ choices = [] }: ListReading): string =>
  JSON.stringify(choices.map(({ source, heading }) => [source, heading]));

/** The units that the Add units form stands for, after the choices made in its preview. */
export function useNewUnits(mode: Mode, { unit, from, to, list }: Typed, inProject: string[]): NewUnits {
  const [chosen, setChosen] = useState<{ source: UnitSource; headings: string }>();
  const [dropped, leaveOut] = useState<string[]>([]);
  const [taken, setTaken] = useState<string[]>([]);

  const reading = useMemo((): ListReading => {
    if (mode !== 'list') return mode === 'range' ? readUnitRange(from, to) : readUnit(unit);
    const asChosen = readUnitList(list, chosen?.source);
    // A choice lasts through corrections to its table, but says nothing about another table.
    return !chosen || headingsOf(asChosen) === chosen.headings ? asChosen : readUnitList(list);
  }, [chosen, from, list, mode, to, unit]);

  const { skipped = [] } = reading;
  const labels = [...skipped.filter((label) => taken.includes(label)), ...reading.labels];
  const leftOut = dropped.filter((label) => mode !== 'one' && labels.includes(label));
  return {
    reading,
    preview: previewUnits(
      labels.filter((label) => !leftOut.includes(label)),
      inProject,
    ),
    skipped: [...new Set(skipped.filter((label) => !taken.includes(label)))],
    leftOut,
    chooseSource: (source) => setChosen({ source, headings: headingsOf(reading) }),
    leaveOut,
    addSkipped: () => setTaken(skipped),
  };
}
