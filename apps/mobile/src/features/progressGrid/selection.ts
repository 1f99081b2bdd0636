import { createStore, type StoreApi } from 'zustand';

import type { Achievement } from '../../api/generated/endpoints.schemas';

interface SelectionState {
  cellsByKey: Map<string, Achievement>;
  /** Selects `cells`, or deselects them if all of them are selected. */
  toggleCells: (cells: Achievement[]) => void;
  deselectCells: (cells: Achievement[]) => void;
}

/** A store, so that a tap renders one cell instead of the whole grid. */
export type CellSelection = StoreApi<SelectionState>;

export function getCellKey({ learnerId, skillId }: Achievement): string {
  return `${learnerId}/${skillId}`;
}

export function createCellSelection(): CellSelection {
  return createStore<SelectionState>((set, get) => ({
    cellsByKey: new Map(),
    toggleCells(cells) {
      const cellsByKey = new Map(get().cellsByKey);
      if (cells.every((cell) => cellsByKey.has(getCellKey(cell))))
        return get().deselectCells(cells);
      for (const cell of cells) cellsByKey.set(getCellKey(cell), cell);
      set({ cellsByKey });
    },
    deselectCells(cells) {
      const cellsByKey = new Map(get().cellsByKey);
      for (const cell of cells) cellsByKey.delete(getCellKey(cell));
      set({ cellsByKey });
    },
  }));
}
