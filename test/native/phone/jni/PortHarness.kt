// Runs each argument as a command: one for the fake Android system below, or else one for the
// ports in PortHarness.cpp. Both sides print what they receive.
import app.twolobe.jni.AudioDevice
import app.twolobe.jni.AudioSystem
import app.twolobe.jni.DeviceKind
import app.twolobe.jni.DisplaySystem
import app.twolobe.jni.MicrophonePermission
import app.twolobe.jni.NativeAudioPort
import app.twolobe.jni.NativeDisplayPort

object FakeSystem : AudioSystem, DisplaySystem {
    val devices = mutableListOf<AudioDevice>()
    var currentPermission = MicrophonePermission.GRANTED
    var hasUnprocessedInput = false
    var grantsSession = true
    var throwsOnSession = false

    override fun getPermission() = currentPermission

    override fun requestPermission() = println("system requestPermission")

    override fun listDevices() = devices.toTypedArray()

    override fun supportsUnprocessedInput() = hasUnprocessedInput

    override fun beginSession(): Boolean {
        check(!throwsOnSession) { "beginSession failed" }
        println("system beginSession")
        return grantsSession
    }

    override fun endSession() = println("system endSession")

    override fun setWakeLockEnabled(enabled: Boolean) = println("system wakeLock $enabled")
}

external fun runPortCommand(command: String)

fun addDevice(arguments: List<String>) {
    val (direction, id, kind, channelCount, encodedName) = arguments
    val name = java.net.URLDecoder.decode(encodedName, Charsets.UTF_8)
    val isInput = direction == "input"
    FakeSystem.devices +=
        AudioDevice(id.toInt(), name, DeviceKind.valueOf(kind), isInput, channelCount.toInt())
}

fun changeHinge(arguments: List<String>) {
    val (x, y, width, height) = arguments.drop(1).map(String::toFloat)
    NativeDisplayPort.onHingeChanged(arguments[0] == "vertical", x, y, width, height)
}

fun runCommand(command: String) {
    val arguments = command.split(" ").drop(1)
    when (command.substringBefore(" ")) {
        "addDevice" -> addDevice(arguments)
        "setPermission" -> FakeSystem.currentPermission = MicrophonePermission.valueOf(arguments[0])
        "supportUnprocessedInput" -> FakeSystem.hasUnprocessedInput = true
        "refuseSession" -> FakeSystem.grantsSession = false
        "throwOnSession" -> FakeSystem.throwsOnSession = true
        "onPermissionAnswered" -> NativeAudioPort.onPermissionAnswered()
        "onDevicesChanged" -> NativeAudioPort.onDevicesChanged()
        "onDeviceRemoved" -> NativeAudioPort.onDeviceRemoved(arguments[0].toInt())
        "onBecomingNoisy" -> NativeAudioPort.onBecomingNoisy()
        "onInterruptionBegan" -> NativeAudioPort.onInterruptionBegan()
        "onInterruptionEnded" -> NativeAudioPort.onInterruptionEnded()
        "onHingeChanged" -> changeHinge(arguments)
        "onHingeRemoved" -> NativeDisplayPort.onHingeRemoved()
        else -> runPortCommand(command)
    }
}

fun main(commands: Array<String>) {
    System.loadLibrary("port_harness")
    NativeAudioPort.install(FakeSystem)
    NativeDisplayPort.install(FakeSystem)
    runPortCommand("createPorts")
    commands.forEach(::runCommand)
}
