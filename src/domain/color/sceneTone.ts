export const SCENE_MIDDLE_GRAY = 0.18;
export const SCENE_CONTRAST = 1.45;

/** Returns the display-linear value that the `renderScene` shader function gives a scene-linear gray. */
export function renderSceneGray(gray: number): number {
  const response = SCENE_MIDDLE_GRAY * (gray / SCENE_MIDDLE_GRAY) ** SCENE_CONTRAST;
  return response / (response + 1 - SCENE_MIDDLE_GRAY);
}
