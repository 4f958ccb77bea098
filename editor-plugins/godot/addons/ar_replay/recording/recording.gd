@tool
extends RefCounted
## The content of an exported archive.

const Annotation := preload("annotation.gd")
const CsvTable := preload("csv_table.gd")
const Frame := preload("frame.gd")
const Localization := preload("localization.gd")
const ZipArchive := preload("zip_archive.gd")

const FORMAT_VERSION := 1
const IMU_COLUMNS := "timestamp_us,x,y,z"
const REQUIRED_COLUMNS: Dictionary[String, String] = {
	"frames.csv": Frame.COLUMNS, "accelerometer.csv": IMU_COLUMNS, "gyroscope.csv": IMU_COLUMNS
}
const MAX_TRAJECTORY_FRAME_COUNT := 10000.0

const INVALID_ENTRY_ERROR := "%s is missing or damaged. Choose a recording that the app exported."
const UNSUPPORTED_VERSION_ERROR := "Unsupported formatVersion %d; expected %d. Update AR Replay."
const DIAGNOSTIC_DUMP_ERROR := "This is a diagnostic dump, which has no frames. Export a recording."

## The parsed manifest.json.
var manifest: Dictionary
var duration_us: int
var annotations: Array[Annotation] = []
## Sorted by response time.
var localizations: Array[Localization] = []
## The CSV entries by name.
var tables: Dictionary[String, CsvTable] = {}

var _archive := ZipArchive.new()
var _image_timestamps_us := PackedInt64Array()
var _fixes: Array[Localization] = []
var _fix_times_us := PackedInt64Array()


## Returns the cause of a failure, or an empty string.
func open(path: String) -> String:
	var steps: Array[Callable] = [
		_archive.open.bind(path), _read_manifest, _read_tables, _read_events, _read_annotations
	]
	for step in steps:
		var error_message: String = step.call()
		if error_message:
			return error_message
	_index_images()
	_index_fixes()
	return ""


## Returns the last frame at or before [param time_us].
func find_frame(time_us: int) -> Frame:
	return _get_frame(_find_frame_index(time_us))


## Returns the last frame with an image at or before [param time_us], or the one [param offset]
## images from it. A recording without images displays every frame.
func find_displayed_frame(time_us: int, offset := 0) -> Frame:
	if not has_images():
		var last_index := tables["frames.csv"].get_row_count() - 1
		return _get_frame(clampi(_find_frame_index(time_us) + offset, 0, last_index))
	var index := maxi(_image_timestamps_us.bsearch(time_us, false) - 1, 0) + offset
	return find_frame(_image_timestamps_us[clampi(index, 0, _image_timestamps_us.size() - 1)])


## Returns the last fix that the phone had received at [param time_us], or null.
func find_fix(time_us: int) -> Localization:
	var fix_count := _fix_times_us.bsearch(time_us, false)
	return _fixes[fix_count - 1] if fix_count > 0 else null


## Whether the recording was made against a map. If not, its map frame is its world frame.
func has_map() -> bool:
	return manifest.get("type") == "diagnostic_recording" or not localizations.is_empty()


func has_images() -> bool:
	return not _image_timestamps_us.is_empty()


func get_image_size_px() -> Vector2:
	return Vector2(manifest.camera.width, manifest.camera.height)


func read_jpeg(frame: Frame) -> PackedByteArray:
	return _archive.read_entry("images/%012d.jpg" % frame.timestamp_us)


## Returns evenly spaced tracking frames, few enough to draw.
func sample_trajectory() -> Array[Frame]:
	var frame_count := tables["frames.csv"].get_row_count()
	var trajectory: Array[Frame] = []
	for index in range(0, frame_count, ceili(frame_count / MAX_TRAJECTORY_FRAME_COUNT)):
		var frame := _get_frame(index)
		if frame.is_tracking:
			trajectory.append(frame)
	return trajectory


func _find_frame_index(time_us: int) -> int:
	return maxi(tables["frames.csv"].count_rows_until(time_us) - 1, 0)


func _get_frame(index: int) -> Frame:
	return Frame.new(tables["frames.csv"].get_row(index))


func _read_manifest() -> String:
	var parsed: Variant = _parse_json(_archive.read_text("manifest.json"))
	if not (parsed is Dictionary and parsed.get("formatVersion") is float):
		return INVALID_ENTRY_ERROR % "manifest.json"
	manifest = parsed
	if manifest.formatVersion != FORMAT_VERSION:
		return UNSUPPORTED_VERSION_ERROR % [manifest.formatVersion, FORMAT_VERSION]
	if manifest.get("type") == "diagnostic_dump":
		return DIAGNOSTIC_DUMP_ERROR
	var camera: Variant = manifest.get("camera")
	if not (camera is Dictionary and camera.has_all(["width", "height", "imageRotationDeg"])):
		return INVALID_ENTRY_ERROR % "manifest.json"
	return ""


func _read_tables() -> String:
	for entry_name in REQUIRED_COLUMNS:
		tables[entry_name] = CsvTable.new(_archive.read_entry(entry_name))
		for column_name in REQUIRED_COLUMNS[entry_name].split(","):
			if not tables[entry_name].has_column(column_name):
				return INVALID_ENTRY_ERROR % entry_name
	var frame_count := tables["frames.csv"].get_row_count()
	if frame_count == 0:
		return "The recording has no frames."
	duration_us = _get_frame(frame_count - 1).timestamp_us
	return ""


func _read_events() -> String:
	for line in _archive.read_text("events.jsonl").split("\n", false):
		var event: Variant = _parse_json(line)
		if event is not Dictionary:
			return INVALID_ENTRY_ERROR % "events.jsonl"
		if event.get("type") != "localization":
			continue
		if not Localization.is_valid_event(event):
			return INVALID_ENTRY_ERROR % "events.jsonl"
		localizations.append(Localization.new(event, find_frame(event.timestampUs), duration_us))
	localizations.sort_custom(
		func(first: Localization, second: Localization) -> bool:
			return first.response_time_us < second.response_time_us
	)
	return ""


func _read_annotations() -> String:
	var text := _archive.read_text("annotations.json")
	var elements: Variant = _parse_json(text) if text else []
	if not (elements is Array and elements.all(Annotation.is_valid_element)):
		return INVALID_ENTRY_ERROR % "annotations.json"
	for element: Dictionary in elements:
		annotations.append(Annotation.new(element))
	return ""


func _index_images() -> void:
	for entry_name in _archive.get_entry_names():
		if entry_name.match("images/*.jpg"):
			_image_timestamps_us.append(entry_name.get_file().to_int())
	_image_timestamps_us.sort()


func _index_fixes() -> void:
	for localization in localizations:
		if localization.has_fix:
			_fixes.append(localization)
			_fix_times_us.append(localization.response_time_us)


# Unlike JSON.parse_string, this does not log the error that the caller returns.
func _parse_json(text: String) -> Variant:
	var json := JSON.new()
	return json.data if json.parse(text) == OK else null
