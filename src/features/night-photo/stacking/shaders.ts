// Row 0 of every texture is the top of the picture. Only the median's output is upside down,
// because a snapshot expects GL's order. Positions are in pixels, with centres at halves.

/** Star detection reports the brightest point of each square cell of this size. */
export const CELL_SIZE_PX = 16;

export const FULL_SCREEN_TRIANGLE = `
void main() {
  gl_Position = vec4(gl_VertexID == 1 ? 3.0 : -1.0, gl_VertexID == 2 ? 3.0 : -1.0, 0.0, 1.0);
}`;

const READ_BRIGHTNESS = `
uniform sampler2D frame;

float readBrightness(vec2 position) {
  return dot(texture(frame, position / vec2(textureSize(frame, 0))).rgb, vec3(1.0 / 3.0));
}`;

/**
 * Red: how far a pixel outshines the brightest point of a ring around it. That is large for a star,
 * and zero for a trail, a roof line or the Moon's edge, which all cross the ring. Green: the ring's
 * mean, which is the local sky.
 */
export const CONTRAST_SHADER = `
${READ_BRIGHTNESS}
out vec4 result;

const float RING_RADIUS = 5.0;
const int RING_SAMPLE_COUNT = 12;

void main() {
  vec2 position = gl_FragCoord.xy;
  // Four bilinear samples make a 3 x 3 binomial filter.
  float center = 0.25 * (
    readBrightness(position + vec2(0.5, 0.5)) + readBrightness(position + vec2(-0.5, 0.5)) +
    readBrightness(position + vec2(0.5, -0.5)) + readBrightness(position + vec2(-0.5, -0.5)));
  float ringMax = 0.0;
  float ringSum = 0.0;
  for (int index = 0; index < RING_SAMPLE_COUNT; index++) {
    float angle = radians(360.0) * float(index) / float(RING_SAMPLE_COUNT);
    float brightness = readBrightness(position + 0.5 + round(RING_RADIUS * vec2(cos(angle), sin(angle)) - 0.5));
    ringMax = max(ringMax, brightness);
    ringSum += brightness;
  }
  result = vec4(center - ringMax, ringSum / float(RING_SAMPLE_COUNT), 0.0, 1.0);
}`;

/**
 * One fragment for each cell. Red and green: the centroid of its brightest point, as a fraction of
 * the cell. Blue: that point's contrast. Alpha: 1 if the centroid is usable.
 */
export const CENTROID_SHADER = `
${READ_BRIGHTNESS}
uniform sampler2D contrast;
out vec4 result;

const int CELL_SIZE = ${CELL_SIZE_PX};
const int WINDOW_RADIUS = 4;
const float WINDOW_SIGMA = 2.0;
const float FRAME_MARGIN = 7.0;

// A centroid under a Gaussian window, which is moved onto the star in each iteration.
vec2 findCentroid(vec2 peakPosition, float sky) {
  vec2 center = peakPosition;
  for (int iteration = 0; iteration < 3; iteration++) {
    vec3 sums = vec3(0.0, 0.0, 1e-6);
    for (int row = -WINDOW_RADIUS; row <= WINDOW_RADIUS; row++) {
      for (int column = -WINDOW_RADIUS; column <= WINDOW_RADIUS; column++) {
        vec2 position = peakPosition + vec2(column, row);
        vec2 offset = position - center;
        float window = exp(-dot(offset, offset) / (2.0 * WINDOW_SIGMA * WINDOW_SIGMA));
        sums += vec3(offset, 1.0) * window * max(readBrightness(position) - sky, 0.0);
      }
    }
    center += sums.xy / sums.z;
  }
  return center;
}

void main() {
  ivec2 frameSize = textureSize(contrast, 0);
  ivec2 cellOrigin = ivec2(gl_FragCoord.xy) * CELL_SIZE;
  ivec2 peakPixel = cellOrigin;
  vec2 peak = vec2(0.0);
  for (int index = 0; index < CELL_SIZE * CELL_SIZE; index++) {
    ivec2 pixel = min(cellOrigin + ivec2(index % CELL_SIZE, index / CELL_SIZE), frameSize - 1);
    vec2 value = texelFetch(contrast, pixel, 0).rg;
    if (value.r > peak.r) {
      peak = value;
      peakPixel = pixel;
    }
  }
  vec2 center = findCentroid(vec2(peakPixel) + 0.5, peak.g);
  vec2 cellFraction = (center - vec2(cellOrigin)) / float(CELL_SIZE);
  // A star on a border belongs to the cell that holds its centroid.
  bool isInCell = cellFraction == clamp(cellFraction, 0.0, 1.0);
  bool isInFrame = center == clamp(center, vec2(FRAME_MARGIN), vec2(frameSize) - FRAME_MARGIN);
  result = vec4(cellFraction, peak.r, isInCell && isInFrame ? 1.0 : 0.0);
}`;

/** Resamples a frame onto the reference. Alpha is 0 where the frame does not cover it. */
export const ALIGN_SHADER = `
uniform sampler2D frame;
uniform mat3 referenceToFrame;
out vec4 result;

void main() {
  vec2 size = vec2(textureSize(frame, 0));
  vec2 position = (referenceToFrame * vec3(gl_FragCoord.xy, 1.0)).xy;
  bool isCovered = position == clamp(position, vec2(0.49), size - 0.49);
  result = isCovered ? vec4(texture(frame, position / size).rgb, 1.0) : vec4(0.0);
}`;

/** `strips` holds the same rows of every frame, one under another. */
export const MEDIAN_SHADER = `
uniform sampler2D strips;
uniform float frameCount;
uniform float stripRowCount;
uniform float topRow;
uniform float pictureHeight;
out vec4 result;

void main() {
  ivec2 pixel = ivec2(gl_FragCoord.x, pictureHeight - gl_FragCoord.y - topRow);
  vec3 low = vec3(0.0);
  vec3 high = vec3(255.0);
  // Eight bisections find the lowest byte value that at least half of the samples do not exceed.
  for (int bit = 0; bit < 8; bit++) {
    vec3 middle = floor(0.5 * (low + high));
    vec3 balance = vec3(0.0);
    for (int index = 0; index < int(frameCount); index++) {
      vec4 color = texelFetch(strips, pixel + ivec2(0, index * int(stripRowCount)), 0);
      balance += color.a * sign(middle + 0.5 - 255.0 * color.rgb);
    }
    bvec3 isLow = greaterThanEqual(balance, vec3(0.0));
    high = mix(high, middle, isLow);
    low = mix(middle + 1.0, low, isLow);
  }
  result = vec4(low / 255.0, 1.0);
}`;
