import { createNullGlContext } from '../../../test/nullGlContext';

import { createShaderProgram } from './shaderProgram';

function createProgramWithVector() {
  const uniform2fv = jest.fn();
  const gl = createNullGlContext({
    FLOAT_VEC2: 'vec2',
    getProgramParameter: () => 1,
    getActiveUniform: () => ({ name: 'viewSize', type: 'vec2', size: 1 }),
    uniform2fv,
  });
  return { program: createShaderProgram(gl, '', ''), uniform2fv };
}

test('makes no GL call for a vector that has kept its value', () => {
  const { program, uniform2fv } = createProgramWithVector();
  program.use({ viewSize: [0.1, 0] });
  program.use({ viewSize: [0.1, 0] });
  expect(uniform2fv).toHaveBeenCalledTimes(1);
});

test('sets a vector again after it was changed in place', () => {
  const { program, uniform2fv } = createProgramWithVector();
  const viewSize = [0, 0];
  program.use({ viewSize });
  viewSize[1] = 844;
  program.use({ viewSize });
  expect(uniform2fv).toHaveBeenCalledTimes(2);
});

test('names a uniform that has no value', () => {
  const { program } = createProgramWithVector();
  expect(() => program.use({})).toThrow('No value for uniform viewSize.');
});
