// Prints the tensor fixture as Kotlin, whose standard library reads no JSON.
import fixture from '../../fixtures/tensors.json';

function literal(value: unknown): string {
  if (Array.isArray(value)) return `listOf<Any>(${value.map(literal)})`;
  if (typeof value !== 'object') return JSON.stringify(value);
  const pairs = Object.entries(value!).map(([key, each]) => `"${key}" to ${literal(each)}`);
  return `mapOf<String, Any>(${pairs})`;
}

console.log(`package app.tallyslip.recognition\n\nval FIXTURE: Any = ${literal(fixture)}`);
