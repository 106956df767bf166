/** The form hook over the real store. */
import { parseYen } from '@couple-wallet/core/money';
import { act, renderHook } from '@testing-library/react-native';
import { signInOffline } from '@/store/testing/signInOffline';
import { AKI, AS_AKI } from '@/testing/renderScreen';
import { useRecordForm } from './recordForm';
import { readRecord, readRecords } from './records';
import { saveRecord } from './writes';

const ID = 'd0000000-0000-4000-8000-000000000000';
const DEPOSIT = { id: ID, payerId: AKI.id, amount: 30000, on: '2024-03-01', note: 'March' };

async function openForm(options) {
  await signInOffline({ me: AS_AKI, records: { deposits: [DEPOSIT] } });
  const { result } = await renderHook(() =>
    useRecordForm({
      kind: 'deposits',
      defaults: { on: '2024-04-01' },
      toTyped: (fields) => ({ ...fields, amount: String(fields.amount ?? '') }),
      toRecord: (values) => ({ ...values, amount: parseYen(values.amount) }),
      ...options,
    }),
  );
  return result;
}

test('a refused value gets its message, and what was typed stays', async () => {
  const onSaved = jest.fn();
  const form = await openForm({ onSaved });
  await act(() => form.current.set({ amount: '10000000', note: 'April' }));
  await act(() => form.current.submit());
  expect(form.current.field('amount')).toMatchObject({
    value: '10000000',
    error: 'Enter a whole amount from ¥1 to ¥9,999,999.',
  });
  expect(form.current).toMatchObject({ dirty: true, values: { note: 'April' } });
  expect(onSaved).not.toHaveBeenCalled();

  await act(() => form.current.field('amount').onChange('４,５００円'));
  expect(form.current.error).toBeUndefined();
  await act(() => form.current.submit());
  expect(onSaved).toHaveBeenCalledWith(expect.objectContaining({ amount: 4500, note: 'April' }));
});

test('an edit leaves alone a field that changed while the form was open', async () => {
  const form = await openForm({ id: ID });
  await act(() => saveRecord('deposits', ID, { note: 'Bonus' }));
  await act(() => form.current.set({ amount: '35000' }));
  await act(() => form.current.submit());
  expect(readRecord('deposits', ID)).toMatchObject({ amount: 35000, note: 'Bonus' });
});

test('a double tap on Save makes one record', async () => {
  const form = await openForm();
  await act(() => form.current.set({ amount: '500' }));
  await act(() => Promise.all([form.current.submit(), form.current.submit()]));
  expect(readRecords('deposits').filter(({ amount }) => amount === 500)).toHaveLength(1);
});
