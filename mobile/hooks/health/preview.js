/** Whether the tracker's Health tab shows her records as the partner sees them. */
import { create } from 'zustand';
import { goToTab } from '@/hooks/navigation';

export const usePreviewing = create(() => false);

export function startPreview() {
  usePreviewing.setState(true);
  goToTab('Health');
}

export const endPreview = () => usePreviewing.setState(false);
