import type { CanvasProps } from '@/components/map/canvas-props';
import type { Camera } from '@/lib/map/camera';
import type { Tiles } from '@/lib/map/style/street-style';

/** A ground lies beneath the marks, and takes the member's drags. */
export interface GroundProps extends Pick<CanvasProps, 'view' | 'isStill' | 'onMove'> {
  /** The marks' element, for the ground to adopt. */
  holder: HTMLElement;
  /** Where the ground is at this instant, if that may differ from `view`. */
  onPassing: (camera: Camera | undefined) => void;
}

export interface StreetGroundProps extends GroundProps, Pick<CanvasProps, 'marks'> {
  tiles: Tiles;
  onStart: (outcome: 'streets' | 'noWebGl') => void;
  /** Whether some tiles in view could not be fetched. */
  onGaps: (hasGaps: boolean) => void;
}
