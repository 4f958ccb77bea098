package expo.modules.fieldar

import java.nio.ByteBuffer

/** Calls the function that `arguments[0]` names once per input line, and prints each result. */
fun main(arguments: Array<String>) {
  for (line in generateSequence(::readLine)) {
    val fields = line.split(" ")
    val result = when (val functionName = arguments[0]) {
      "packNv21" -> callPackNv21(fields)
      "acceptFrame" -> callAcceptFrame(fields)
      "convertToSensorClock" -> callConvertToSensorClock(fields)
      else -> error("Unknown function $functionName")
    }
    println(result)
  }
}

private fun callPackNv21(fields: List<String>): List<Int> {
  val (width, height) = fields.take(2).map(String::toInt)
  val (yPlane, uPlane, vPlane) = fields.drop(2).chunked(3).map { (bytes, rowStride, pixelStride) ->
    val buffer = ByteBuffer.wrap(bytes.split(",").map { it.toInt().toByte() }.toByteArray())
    ImagePlane(buffer, rowStride.toInt(), pixelStride.toInt())
  }
  return packNv21(width, height, yPlane, uPlane, vPlane).map { it.toUByte().toInt() }
}

private fun callAcceptFrame(fields: List<String>): List<Long?> {
  val clock = FrameClock(framesPerSecond = fields[0].toInt(), frameStride = fields[1].toInt())
  return fields[2].split(",").map { clock.acceptFrame(it.toLong()) }
}

private fun callConvertToSensorClock(fields: List<String>): Long {
  val (cameraTimestampNs, sensorClockNs, monotonicClockNs) = fields.map(String::toLong)
  return convertToSensorClock(cameraTimestampNs, sensorClockNs, monotonicClockNs)
}
