@tool
extends RefCounted
## A CSV entry sorted by timestamp_us.
##
## Rows are parsed on demand, because a two-hour recording has millions.

const NEWLINE := 10

var _bytes: PackedByteArray
var _line_ends := PackedInt64Array()
var _column_names := PackedStringArray()


func _init(bytes: PackedByteArray) -> void:
	_bytes = bytes
	if _bytes.is_empty() or _bytes[-1] != NEWLINE:
		_bytes.append(NEWLINE)
	var line_end := _bytes.find(NEWLINE)
	_column_names = _split_cells(0, line_end)
	while line_end != -1:
		_line_ends.append(line_end)
		line_end = _bytes.find(NEWLINE, line_end + 1)


func has_column(column_name: String) -> bool:
	return _column_names.has(column_name)


func get_row_count() -> int:
	return _line_ends.size() - 1


## Returns the cells by column name.
func get_row(index: int) -> Dictionary[String, String]:
	var cells := _split_row(index)
	cells.resize(_column_names.size())
	var row: Dictionary[String, String] = {}
	for column_index in cells.size():
		row[_column_names[column_index]] = cells[column_index]
	return row


## Returns the rows from [param start_us] to [param end_us], both inclusive.
func get_rows_between(start_us: int, end_us: int) -> Array[Dictionary]:
	var rows: Array[Dictionary] = []
	for index in range(count_rows_until(start_us - 1), count_rows_until(end_us)):
		rows.append(get_row(index))
	return rows


## Counts the rows at or before [param time_us].
func count_rows_until(time_us: int) -> int:
	var column_index := _column_names.find("timestamp_us")
	var low := 0
	var high := get_row_count()
	while low < high:
		var middle := (low + high) >> 1
		if _split_row(middle)[column_index].to_int() <= time_us:
			low = middle + 1
		else:
			high = middle
	return low


func _split_row(index: int) -> PackedStringArray:
	return _split_cells(_line_ends[index] + 1, _line_ends[index + 1])


func _split_cells(start: int, end: int) -> PackedStringArray:
	return _bytes.slice(start, end).get_string_from_utf8().split(",")
