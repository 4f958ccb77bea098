@tool
extends RefCounted
## The playback clock of an [ArReplay], and the signals of the recorded streams.
##
## Playing and stepping forward emit everything in the elapsed interval. Seeking skips it.

## A recording was opened or closed.
signal recording_changed
signal time_changed
## Emitted after the scene shows [param frame].
signal frame_changed(frame: Frame)
signal tracking_status_changed(tracking_status: String)
## Emitted at the time when the phone received the result.
signal localization_received(localization: Localization)
## In portrait device axes, including gravity.
signal accelerometer_sampled(timestamp_us: int, acceleration_m_per_s2: Vector3)
## In portrait device axes.
signal gyroscope_sampled(timestamp_us: int, angular_velocity_rad_per_s: Vector3)
## Playback reached the end while [member loop] was false.
signal finished

const Frame := preload("recording/frame.gd")
const Localization := preload("recording/localization.gd")
const Recording := preload("recording/recording.gd")

var speed := 1.0:
	set(value):
		speed = maxf(value, 0)
var loop := false
## Read-only. Null while no recording is open.
var recording: Recording
## Read-only. The displayed frame, which is the last one that has an image.
var frame: Frame
## Read-only. The status at [member time_us], which can be newer than [member frame].
var tracking_status := ""
## Read-only.
var time_us := 0
## Read-only.
var is_playing := false

var _next_emission_us := 0


## Replaces the recording and pauses at its start. Null closes it.
func set_recording(new_recording: Recording) -> void:
	recording = new_recording
	frame = null
	tracking_status = ""
	time_us = 0
	is_playing = false
	recording_changed.emit()
	seek(0)


## Resumes, or restarts if playback is at the end.
func play() -> void:
	if recording == null:
		return
	if time_us == recording.duration_us:
		seek(0)
	is_playing = true


func pause() -> void:
	is_playing = false


func seek(target_us: int) -> void:
	if recording == null:
		return
	_next_emission_us = clampi(target_us, 0, recording.duration_us)
	var status := recording.find_frame(_next_emission_us).tracking_status
	_set_time(_next_emission_us)
	_set_tracking_status(status)


## Pauses and moves by [param image_count] images, backward if negative.
func step(image_count: int) -> void:
	if recording == null:
		return
	pause()
	var target_us := recording.find_displayed_frame(time_us, image_count).timestamp_us
	if image_count < 0:
		seek(mini(target_us, time_us))
	elif target_us > time_us:
		_play_until(target_us)


## Moves the clock while playing. [ArReplay] calls this on every update.
func advance(delta_s: float) -> void:
	if not is_playing:
		return
	var duration_us := recording.duration_us
	var target_us := time_us + roundi(delta_s * speed * 1e6)
	_play_until(mini(target_us, duration_us))
	# A signal handler may have paused or moved the clock.
	if not is_playing or time_us < duration_us:
		return
	if loop and duration_us > 0:
		seek(0)
		_play_until(target_us % duration_us)
	else:
		pause()
		finished.emit()


func _play_until(end_us: int) -> void:
	# Local copies, because a signal handler may seek or close the recording.
	var tables := recording.tables
	var localizations := recording.localizations
	var start_us := _next_emission_us
	_next_emission_us = end_us + 1
	_set_time(end_us)
	for row in tables["frames.csv"].get_rows_between(start_us, end_us):
		# A handler's seek has already set the status at the new time.
		if time_us == end_us:
			_set_tracking_status(row.tracking_status)
	for row in tables["accelerometer.csv"].get_rows_between(start_us, end_us):
		_emit_sample(accelerometer_sampled, row)
	for row in tables["gyroscope.csv"].get_rows_between(start_us, end_us):
		_emit_sample(gyroscope_sampled, row)
	for localization in localizations:
		if localization.response_time_us >= start_us and localization.response_time_us <= end_us:
			localization_received.emit(localization)


func _set_time(new_time_us: int) -> void:
	var previous_frame := frame
	time_us = new_time_us
	frame = recording.find_displayed_frame(time_us)
	time_changed.emit()
	if previous_frame == null or previous_frame.timestamp_us != frame.timestamp_us:
		frame_changed.emit(frame)


func _set_tracking_status(status: String) -> void:
	if status != tracking_status:
		tracking_status = status
		tracking_status_changed.emit(status)


func _emit_sample(sampled: Signal, row: Dictionary) -> void:
	sampled.emit(int(row.timestamp_us), Vector3(float(row.x), float(row.y), float(row.z)))
