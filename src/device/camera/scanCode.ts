import { Images, type RawPixelData } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

const scanner = createBarcodeScanner({ barcodeFormats: ['qr-code'] });

/** Returns the text of the first QR code that ML Kit finds in `pixels`. */
export async function scanCode(pixels: RawPixelData): Promise<string | undefined> {
  const image = Images.loadFromRawPixelData(pixels);
  try {
    return (await scanner.scanCodesInImageAsync(image)).at(0)?.rawValue;
  } finally {
    image.dispose();
  }
}
