// Figures pass between screens through memory. A URL carries only the id of a transfer.
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { CarriedFigures } from '@/calculators/model/opening-draft';

import type { RootState } from './store';

const MAX_TRANSFER_COUNT = 50;

export interface Transfer extends CarriedFigures {
  id: string;
  calculatorId: string;
}

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: [] as Transfer[],
  reducers: {
    addTransfer: {
      prepare: (transfer: Omit<Transfer, 'id'>) => ({ payload: { ...transfer, id: nanoid(8) } }),
      reducer: (transfers, { payload }: PayloadAction<Transfer>): Transfer[] =>
        [...transfers, payload].slice(-MAX_TRANSFER_COUNT),
    },
    clearTransfers: () => [],
  },
});

export const { addTransfer, clearTransfers } = transfersSlice.actions;

export function selectTransfer(state: RootState, id: string | undefined): Transfer | undefined {
  return state.transfers.find((transfer) => transfer.id === id);
}
