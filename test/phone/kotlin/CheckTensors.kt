package app.tallyslip.recognition

import kotlin.math.abs

private fun Any.field(name: String): Any = (this as Map<*, *>)[name]!!
private fun Any.number(name: String) = (field(name) as Number).toDouble()
private fun Any.list(name: String) = (field(name) as List<*>).filterNotNull()
private fun Any.numbers(name: String) = list(name).map { (it as Number).toDouble() }

private fun expectNear(what: String, actual: List<Number>, expected: List<Double>) {
  val isNear = actual.size == expected.size &&
    actual.zip(expected).all { (a, b) -> abs(a.toDouble() - b) <= FIXTURE.number("tolerance") }
  check(isNear) { "$what: expected $expected, got $actual" }
  println("ok: $what")
}

private fun checkCrops() {
  val page = FIXTURE.field("page")
  val argb = page.numbers("rgb").chunked(3) { rgb ->
    rgb.fold(0xFF) { packed, channel -> (packed shl 8) or channel.toInt() }
  }
  val pixels = Pixels(argb.toIntArray(), page.number("width").toInt(), page.number("height").toInt())
  for (sample in FIXTURE.list("crops")) {
    val fields = sample.field("crop")
    val crop = Crop((fields as Map<*, *>).keys.associate { "$it" to fields.number("$it") })
    for ((network, scaling) in mapOf("detection" to DETECTION, "recognition" to RECOGNITION)) {
      val tensor = cropTensor(pixels, crop, scaling).toList()
      expectNear("$network tensor, ${sample.field("name")}", tensor, sample.numbers(network))
    }
  }
}

private fun Any.probabilities() = numbers("probabilities").map { it.toFloat() }.toFloatArray()

fun main() {
  checkCrops()

  val map = FIXTURE.field("map")
  val bytes = byteMap(map.probabilities()).map { it.toInt() and 0xFF }
  expectNear("probabilities as bytes", bytes, map.numbers("bytes"))

  val steps = FIXTURE.field("steps")
  val best = bestClasses(steps.probabilities(), steps.number("classCount").toInt())
  val lists = (steps as Map<*, *>).keys.map { "$it" } - setOf("classCount", "probabilities")
  for (name in lists) expectNear("each step's $name", best.getValue(name), steps.numbers(name))
}
