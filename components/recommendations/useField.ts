import { fieldChanged, selectField, type Field } from '@/store/fields/fieldsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** What the grower has entered for a crop, and the function that changes it. */
export function useField(cropId: string): [Field, (changes: Field) => void] {
  const dispatch = useAppDispatch();
  const field = useAppSelector((state) => selectField(state, cropId));
  return [field, (changes) => dispatch(fieldChanged({ cropId, ...changes }))];
}
