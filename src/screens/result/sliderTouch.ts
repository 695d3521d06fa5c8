import type { Spot } from '../../components/TapShield';

const SLOP = 8;

/** A touch on the slider is a tap until it moves. Then its first direction decides, for good, what it is. */
export class SliderTouch {
  intent: 'tap' | 'drag' | 'scroll' = 'tap';
  private start: Spot = { pageX: 0, pageY: 0 };

  begin({ pageX, pageY }: Spot): void {
    this.intent = 'tap';
    this.start = { pageX, pageY };
  }

  isDragAt({ pageX, pageY }: Spot): boolean {
    const [across, down] = [Math.abs(pageX - this.start.pageX), Math.abs(pageY - this.start.pageY)];
    if (this.intent === 'tap' && Math.max(across, down) > SLOP) this.intent = across > down ? 'drag' : 'scroll';
    return this.intent === 'drag';
  }
}
