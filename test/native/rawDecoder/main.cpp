// Usage: decode_raw INPUT_PATH OUTPUT_PATH SIZE_DIVISOR
// Writes half-float RGBA from Android's LibRaw wrapper, in bands as an export does, and prints a JSON summary.
#include <algorithm>
#include <fstream>
#include <iostream>
#include <vector>

#include "RawImage.hpp"

using namespace colorgrading;

constexpr int BAND_HEIGHT = 500;

/** `getrusage` would include the parent's peak, which survives `exec`. */
long readPeakMemoryKb() {
  std::ifstream status("/proc/self/status");
  for (std::string line; std::getline(status, line);) {
    if (line.starts_with("VmHWM:")) return std::stol(line.substr(line.find(':') + 1));
  }
  throw std::runtime_error("/proc/self/status has no VmHWM field");
}

int main(int argumentCount, char** arguments) try {
  if (argumentCount != 4) throw std::invalid_argument("Expected INPUT_PATH, OUTPUT_PATH and SIZE_DIVISOR");
  RawImage image(arguments[1]);
  const int divisor = std::stoi(arguments[3]);
  const Size size{image.getUprightSize().width / divisor, image.getUprightSize().height / divisor};
  std::ofstream output(arguments[2], std::ios::binary);
  for (int y = 0; y < size.height; y += BAND_HEIGHT) {
    const Rect band{0, y, size.width, std::min(BAND_HEIGHT, size.height - y)};
    std::vector<HalfPixel> pixels(band.width * band.height);
    image.decodeRegion(size, band, 1, pixels.data());
    output.write(reinterpret_cast<const char*>(pixels.data()), pixels.size() * sizeof(HalfPixel));
  }
  std::cout << "{\"width\":" << size.width << ",\"height\":" << size.height
            << ",\"asShotKelvin\":" << image.getAsShotKelvin() << ",\"peakMemoryKb\":" << readPeakMemoryKb() << "}";
} catch (const std::exception& error) {
  std::cerr << error.what();
  return 1;
}
