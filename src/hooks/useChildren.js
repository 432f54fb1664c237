import { useSelector } from 'react-redux';

import { selectActiveChild, selectChildren } from '../store/childEndpoints';

export function useChildren() {
  return useSelector(selectChildren);
}

/** For stack screens, which keep the child that they were opened with. */
export function useChild(childId) {
  return useChildren().find((child) => child.id === childId);
}

/** For tab screens, which follow the child switcher. */
export function useActiveChild() {
  return useSelector(selectActiveChild);
}
