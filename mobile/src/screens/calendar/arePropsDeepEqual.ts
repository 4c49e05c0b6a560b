import { replaceEqualDeep } from '@tanstack/react-query';

/** A `memo` comparator. Any edit rebuilds a view's layout, but most of its cells stay equal. */
export function arePropsDeepEqual<Props>(previousProps: Props, nextProps: Props): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
