/** The list without the value if it has it, and else with the value at its end. */
export function toggled<T>(list: T[], value: T): T[] {
  return list.includes(value) ? list.filter(other => other !== value) : [...list, value];
}
