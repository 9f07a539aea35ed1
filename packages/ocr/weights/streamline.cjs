const { Buffer } = require('node:buffer');
const { onnx } = require('onnx-proto');

const floatAttribute = (name, f) => ({ name, f, type: onnx.AttributeProto.AttributeType.FLOAT });
const intsAttribute = (name, ints) => ({
  name,
  ints,
  type: onnx.AttributeProto.AttributeType.INTS,
});

/** The value of each constant that holds a single float, by name. */
function scalarsOf(constants) {
  const scalars = new Map();
  for (const { output, attribute } of constants) {
    const { dataType, rawData } = attribute[0].t;
    if (dataType === onnx.TensorProto.DataType.FLOAT && rawData.length === 4) {
      scalars.set(output[0], Buffer.from(rawData).readFloatLE());
    }
  }
  return scalars;
}

/** Offers `replace` each run of these operators in which every node feeds the next. */
function replaceChains(nodes, operators, replace) {
  for (let at = nodes.length - operators.length; at >= 0; at--) {
    const chain = nodes.slice(at, at + operators.length);
    const fits = (node, index) =>
      node.opType === operators[index] &&
      (index === 0 || node.input.includes(chain[index - 1].output[0]));
    const replacement = chain.every(fits) && replace(chain, nodes.slice(0, at));
    if (replacement) nodes.splice(at, chain.length, ...replacement);
  }
}

/**
 * The exporter spelled two of each layer's steps out in eight operators, and each is a pass over
 * the tensor. This states the same arithmetic in the operators that ONNX Runtime fuses.
 */
function fuseOperators(graph) {
  const constants = graph.node.filter(({ opType }) => opType === 'Constant');
  const nodes = graph.node.filter(({ opType }) => opType !== 'Constant');
  const scalars = scalarsOf(constants);
  const scalarOf = ({ input }) => scalars.get(input.find((name) => scalars.has(name)));
  const tensorOf = ({ input }) => input.find((name) => !scalars.has(name));

  replaceChains(nodes, ['Add', 'Clip', 'Mul', 'Div'], ([add, clip, , divide]) => {
    if (scalarOf(add) !== 3 || scalarOf(divide) !== 6) return undefined;
    const attribute = [floatAttribute('alpha', 1 / 6), floatAttribute('beta', 0.5)];
    return [
      { opType: 'HardSigmoid', input: [tensorOf(add)], output: clip.output, attribute },
      { opType: 'Mul', input: [tensorOf(add), ...clip.output], output: divide.output },
    ];
  });

  replaceChains(nodes, ['Mul', 'Add'], ([multiply, add], before) => {
    const terms = { scale: scalarOf(multiply), bias: scalarOf(add), mean: 0, variance: 1 };
    if (terms.scale === undefined || terms.bias === undefined) return undefined;
    const kernel = before.findLast(({ opType }) => opType === 'Conv').input[1];
    const [channels] = constants.find(({ output }) => output[0] === kernel).attribute[0].t.dims;
    const tensors = Object.entries(terms).map(([term, value]) => ({
      name: `${add.output[0]}.${term}`,
      dataType: onnx.TensorProto.DataType.FLOAT,
      dims: [channels],
      floatData: Array(Number(channels)).fill(value),
    }));
    graph.initializer.push(...tensors);
    const input = [tensorOf(multiply), ...tensors.map(({ name }) => name)];
    const attribute = [floatAttribute('epsilon', 0)];
    return [{ opType: 'BatchNormalization', input, output: add.output, attribute }];
  });

  const used = new Set(nodes.flatMap(({ input }) => input));
  graph.node = [...constants.filter(({ output }) => used.has(output[0])), ...nodes];
}

/**
 * The recognizer was trained on crops 32, 48 and 64 high, but exported for 48 alone: its one
 * pooling averages exactly three rows. This makes it average however many there are.
 */
function freeCropHeight(graph) {
  replaceChains(graph.node, ['AveragePool'], ([{ input, output }]) => {
    graph.input[0].type.tensorType.shape.dim[2] = { dimParam: 'height' };
    const row = [`${output[0]}.row`];
    const pairs = [intsAttribute('kernel_shape', [1, 2]), intsAttribute('strides', [1, 2])];
    return [
      { opType: 'ReduceMean', input, output: row, attribute: [intsAttribute('axes', [2])] },
      { opType: 'AveragePool', input: row, output, attribute: pairs },
    ];
  });
}

/** An ONNX file that has the same weights and gives the same answers, sooner. */
exports.streamlined = (bytes) => {
  const model = onnx.ModelProto.decode(bytes);
  fuseOperators(model.graph);
  freeCropHeight(model.graph);
  return onnx.ModelProto.encode(model).finish();
};
