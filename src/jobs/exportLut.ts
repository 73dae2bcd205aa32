import { throwIfAborted } from '../domain/async';
import type { EditStack } from '../domain/editStack/editStack';
import { UNIT_RECT } from '../domain/geometry';
import { formatCube, getGlobalGrade } from '../domain/lut/lutExport';
import { toFileName } from '../domain/name';
import type { Project } from '../domain/project';
import { assertExportAllowed, getPremiumItems, type Tier } from '../domain/tier';
import { bakeGrade, createLattice } from '../render/analysis/bakeGrade';
import { createRasterImage } from '../render/image';
import type { AppServices } from './AppServices';
import { describeSource } from './describeSource';
import { createExportedFile, type ExportTask } from './exportFile';
import { loadRenderResources } from './loadRenderResources';

const BYTES_PER_ROW = 27;

interface LutExportRequest {
  project: Project;
  editStack: EditStack;
  /** Points per axis. */
  size: number;
  /** Makes the LUT take the source's log or HDR signal instead of a display image. */
  includesConversion: boolean;
  tier: Tier;
}

async function sampleGrade(
  services: AppServices,
  { project, size, includesConversion }: LutExportRequest,
  editStack: EditStack,
): Promise<Float32Array> {
  const resources = await loadRenderResources(services, editStack);
  const { pixels, imageSize } = await createLattice(size);
  const image = createRasterImage(pixels, imageSize, 'rgbaF16');
  const source = {
    ...(includesConversion && describeSource(project)),
    image,
    bounds: UNIT_RECT,
    sourceSize: imageSize,
    hasHighBitDepth: true,
  };
  const bakeValues = () =>
    services.backgroundRuntime.runWorklet(bakeGrade, { size: imageSize, source, editStack, resources }, size ** 3);
  return services.renderQueue.runTask('export', bakeValues).finally(() => image.dispose());
}

/** Returns the task that writes a project's global grade as a .cube file. */
export function createLutExportTask(services: AppServices, request: LutExportRequest): ExportTask {
  const { project, size, tier } = request;
  const grade = getGlobalGrade(request.editStack, request.includesConversion);
  return {
    estimatedByteCount: size ** 3 * BYTES_PER_ROW,
    async renderFile({ signal }) {
      assertExportAllowed(tier, getPremiumItems([grade]));
      const bytes = await formatCube(project.name, size, await sampleGrade(services, request, grade));
      throwIfAborted(signal);
      const description = { fileName: toFileName(project.name, 'cube'), mimeType: 'application/octet-stream' };
      return createExportedFile(services.fileSystem, description, (path) =>
        services.fileSystem.writeBytes(path, bytes),
      );
    },
  };
}
