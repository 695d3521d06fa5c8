import type { Role } from '../solver';
import { ink, tints } from '../theme/tokens';

export const ROLE_COLOURS: Record<Role, string> = {
  demand: tints.info.text,
  supply: tints.caution.text,
  third: tints.third.text,
  loss: tints.danger.text,
  answer: tints.action.text,
  reference: ink.supporting,
};

/** A loss is often a sliver, so it is shaded more strongly. */
export function areaOpacity(role: Role, outlined: boolean): number {
  if (outlined) return 0.12;
  return role === 'loss' ? 0.5 : role === 'third' ? 0.3 : 0.2;
}
