/** One selectable value of a chip group, segmented control or picker. */
export interface Option<Value> {
  value: Value;
  label: string;
}
