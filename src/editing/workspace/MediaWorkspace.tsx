import { useMemo, type ComponentProps } from 'react';
import { createVideoComposition } from '../../domain/composition';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { EditorCanvas, type EditorCanvasProps } from '../canvas/EditorCanvas';
import { usePlayer } from '../playback/usePlayer';
import { Scopes } from '../scopes/Scopes';
import { useEditSession } from '../session/EditSession';
import { EncodingButton } from '../tools/source/EncodingButton';
import { ClipControls } from '../video/ClipControls';
import { Workspace } from './Workspace';

interface MediaWorkspaceProps extends Omit<ComponentProps<typeof Workspace>, 'renderCanvas'> {
  canvas: Omit<EditorCanvasProps, 'viewSize' | 'scene'>;
}

function ClipWorkspace({ canvas, children, ...props }: MediaWorkspaceProps) {
  const { mediaSource } = canvas;
  const { isMuted } = useEditSession().editStack;
  // The player supplies the untrimmed, ungraded clip, and the canvas applies the live edit to its frames.
  const composition = useMemo(
    () => createVideoComposition(mediaSource, { ...NEUTRAL_EDIT_STACK, isMuted }),
    [mediaSource, isMuted],
  );
  const playerState = usePlayer(composition);
  return (
    <Workspace
      {...props}
      renderCanvas={(viewSize) => (
        <>
          <EditorCanvas {...canvas} viewSize={viewSize} scene={playerState.scene} />
          <EncodingButton />
          <Scopes scene={playerState.scene} />
        </>
      )}
    >
      {props.tools.length > 0 && (
        <ClipControls source={mediaSource} motion={composition.motion} playerState={playerState} />
      )}
      {children}
    </Workspace>
  );
}

/** The workspace of one photo or clip. A clip also gets playback and trim controls. */
export function MediaWorkspace({ canvas, ...props }: MediaWorkspaceProps) {
  if (canvas.mediaSource.video) return <ClipWorkspace {...props} canvas={canvas} />;
  return (
    <Workspace
      {...props}
      renderCanvas={(viewSize) => (
        <>
          <EditorCanvas {...canvas} viewSize={viewSize} />
          <Scopes />
        </>
      )}
    />
  );
}
