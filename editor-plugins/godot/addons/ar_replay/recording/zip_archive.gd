@tool
extends RefCounted
## Reads the entries of an uncompressed ZIP file by offset.
##
## ZIPReader searches the central directory on every read, so its seek time grows with the archive.

const LOCAL_HEADER_SIGNATURE := 0x04034b50
const CENTRAL_HEADER_SIGNATURE := 0x02014b50
const END_RECORD_SIGNATURE := 0x06054b50
const ZIP64_LOCATOR_SIGNATURE := 0x07064b50
const LOCAL_HEADER_SIZE := 30
const CENTRAL_HEADER_SIZE := 46
const END_RECORD_SIZE := 22
const ZIP64_LOCATOR_SIZE := 20
const ZIP64_END_RECORD_SIZE := 56
const MAX_COMMENT_SIZE := 0xffff
const ZIP64_EXTRA_ID := 1
const ZIP64_SENTINEL := 0xffffffff
const METHOD_STORED := 0

const TRUNCATED_ERROR := "The file is truncated. Copy it from the phone again."
const NOT_ZIP_ERROR := "The file is not a ZIP archive. Choose a recording that the app exported."
const DAMAGED_ERROR := "The archive's ZIP directory is damaged. Copy it from the phone again."
const RECOMPRESSED_ERROR := "The archive was recompressed. Open the file as the app exported it."

var _file: FileAccess
var _file_size: int
var _index_by_name: Dictionary[String, int] = {}
var _header_offsets := PackedInt64Array()
var _sizes := PackedInt64Array()


## Returns the cause of a failure, or an empty string.
func open(path: String) -> String:
	_file = FileAccess.open(path, FileAccess.READ)
	if _file == null:
		return "Cannot open %s: %s." % [path, error_string(FileAccess.get_open_error())]
	_file_size = _file.get_length()
	var tail_size := mini(_file_size, ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE)
	var tail := _read_bytes(_file_size - tail_size, tail_size)
	for offset in range(tail_size - END_RECORD_SIZE, -1, -1):
		if _is_end_record(tail, offset):
			return _index_entries(_read_central_directory(tail, offset))
	var head := _read_bytes(0, 4)
	var is_zip := head.size() < 4 or head.decode_u32(0) == LOCAL_HEADER_SIGNATURE
	return TRUNCATED_ERROR if is_zip else NOT_ZIP_ERROR


func get_entry_names() -> Array[String]:
	return _index_by_name.keys()


## A missing entry reads as empty.
func read_entry(entry_name: String) -> PackedByteArray:
	if not _index_by_name.has(entry_name):
		return PackedByteArray()
	var index := _index_by_name[entry_name]
	var header := _read_bytes(_header_offsets[index], LOCAL_HEADER_SIZE)
	var header_size := LOCAL_HEADER_SIZE + header.decode_u16(26) + header.decode_u16(28)
	return _read_bytes(_header_offsets[index] + header_size, _sizes[index])


func read_text(entry_name: String) -> String:
	return read_entry(entry_name).get_string_from_utf8()


func _read_bytes(offset: int, size: int) -> PackedByteArray:
	if not _is_in_file(offset, size):
		return PackedByteArray()
	_file.seek(offset)
	return _file.get_buffer(size)


func _is_in_file(offset: int, size: int) -> bool:
	return offset >= 0 and size >= 0 and size <= _file_size - offset


# Image data can contain the signature, so the record's comment must also end the file.
func _is_end_record(tail: PackedByteArray, offset: int) -> bool:
	return (
		tail.decode_u32(offset) == END_RECORD_SIGNATURE
		and offset + END_RECORD_SIZE + tail.decode_u16(offset + 20) == tail.size()
	)


func _read_central_directory(tail: PackedByteArray, end_offset: int) -> PackedByteArray:
	var locator_offset := end_offset - ZIP64_LOCATOR_SIZE
	if locator_offset < 0 or tail.decode_u32(locator_offset) != ZIP64_LOCATOR_SIGNATURE:
		return _read_bytes(tail.decode_u32(end_offset + 16), tail.decode_u32(end_offset + 12))
	var record := _read_bytes(tail.decode_u64(locator_offset + 8), ZIP64_END_RECORD_SIZE)
	if record.is_empty():
		return record
	return _read_bytes(record.decode_u64(48), record.decode_u64(40))


func _index_entries(directory: PackedByteArray) -> String:
	var offset := 0
	while offset + CENTRAL_HEADER_SIZE <= directory.size():
		if directory.decode_u32(offset) != CENTRAL_HEADER_SIGNATURE:
			return DAMAGED_ERROR
		if directory.decode_u16(offset + 10) != METHOD_STORED:
			return RECOMPRESSED_ERROR
		var name_start := offset + CENTRAL_HEADER_SIZE
		var name_end := name_start + directory.decode_u16(offset + 28)
		var extra_end := name_end + directory.decode_u16(offset + 30)
		# Size, compressed size and header offset, in the order of the Zip64 extra field.
		var fields: Array[int] = [
			directory.decode_u32(offset + 24),
			directory.decode_u32(offset + 20),
			directory.decode_u32(offset + 42),
		]
		if fields.has(ZIP64_SENTINEL):
			_replace_zip64_sentinels(fields, directory.slice(name_end, extra_end))
		var entry_size := fields[0]
		var header_offset := fields[2]
		if not _is_in_file(header_offset, LOCAL_HEADER_SIZE + entry_size):
			return DAMAGED_ERROR
		_index_by_name[directory.slice(name_start, name_end).get_string_from_utf8()] = _sizes.size()
		_sizes.append(entry_size)
		_header_offsets.append(header_offset)
		offset = extra_end + directory.decode_u16(offset + 32)
	return DAMAGED_ERROR if _sizes.is_empty() else ""


func _replace_zip64_sentinels(fields: Array[int], extra: PackedByteArray) -> void:
	var offset := 0
	while offset + 4 <= extra.size() and extra.decode_u16(offset) != ZIP64_EXTRA_ID:
		offset += 4 + extra.decode_u16(offset + 2)
	offset += 4
	for index in fields.size():
		if fields[index] == ZIP64_SENTINEL and offset + 8 <= extra.size():
			fields[index] = extra.decode_u64(offset)
			offset += 8
