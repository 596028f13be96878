import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';

/** The list's headings and rows as drawn, from top to bottom. */
function outline() {
  return screen.root
    .findAll(
      ({ type, props }) =>
        typeof type === 'string' &&
        (props['aria-level'] === 2 || /^(film|screening|event)-/.test(props.testID ?? '')),
    )
    .filter(node => !isHiddenFromAccessibility(node))
    .map(node => ({ node, place: placeInList(node) }))
    .sort((a, b) => a.place - b.place)
    .map(({ node }) => node.props.testID?.replace(/^\w+-/, '') ?? node.props.children);
}

// Recycling leaves rows in any order in the tree.
function placeInList(node) {
  return node ? (node.props.layout?.y ?? placeInList(node.parent)) : 0;
}

/** Waits until the list is these headings and ids, in this order. */
export const expectList = (...lines: string[]) => waitFor(() => expect(outline()).toEqual(lines));
