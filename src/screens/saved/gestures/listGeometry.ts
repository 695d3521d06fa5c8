import { space } from '../../../theme/tokens';

export const ROW_GAP = space.sm;
export const ACTIONS_WIDTH = 176;

/** The rows have one height, so a finger's place says which row it is on, and no row needs gestures of its own. */
export class ListGeometry {
  scrollTop = 0;
  viewHeight = 0;
  pitch = 1;
  count = 0;

  update(fields: Partial<Pick<ListGeometry, 'scrollTop' | 'viewHeight' | 'pitch' | 'count'>>): void {
    Object.assign(this, fields);
  }

  indexAt(y: number): number {
    return Math.floor((y + this.scrollTop) / this.pitch);
  }

  topOf(index: number): number {
    return index * this.pitch - this.scrollTop;
  }

  get maxScroll(): number {
    return Math.max(0, this.count * this.pitch + ROW_GAP - this.viewHeight);
  }
}
