using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Text;

namespace ArFieldToolkit.Replay
{
    /// <summary>
    /// A CSV entry sorted by timestamp_us. Rows are parsed on demand, because a two-hour recording
    /// has millions.
    /// </summary>
    internal sealed class CsvTable
    {
        readonly byte[] bytes;
        readonly List<int> lineEnds = new List<int>();
        readonly string[] columnNames;

        public CsvTable(byte[] bytes)
        {
            this.bytes = bytes;
            for (int offset = 0; offset < bytes.Length; offset++)
                if (bytes[offset] == '\n') lineEnds.Add(offset);
            if (bytes.LastOrDefault() != '\n') lineEnds.Add(bytes.Length);
            columnNames = SplitCells(0, lineEnds[0]);
        }

        public int RowCount => lineEnds.Count - 1;

        public bool HasColumn(string name) => columnNames.Contains(name);

        public CsvRow GetRow(int index) =>
            new CsvRow(columnNames, SplitCells(lineEnds[index] + 1, lineEnds[index + 1]));

        /// <summary>Both bounds are inclusive.</summary>
        public IEnumerable<CsvRow> GetRowsBetween(long startUs, long endUs)
        {
            int startIndex = CountRowsUntil(startUs - 1);
            return Enumerable.Range(startIndex, CountRowsUntil(endUs) - startIndex).Select(GetRow);
        }

        public int CountRowsUntil(long timeUs) =>
            Timestamps.CountUntil(timeUs, RowCount, index => GetRow(index).TimestampUs);

        string[] SplitCells(int start, int end) =>
            Encoding.UTF8.GetString(bytes, start, end - start).Split(',');
    }

    internal sealed class CsvRow
    {
        readonly string[] columnNames;
        readonly string[] cells;

        public CsvRow(string[] columnNames, string[] cells)
        {
            this.columnNames = columnNames;
            this.cells = cells;
        }

        public long TimestampUs => long.Parse(GetText("timestamp_us"), CultureInfo.InvariantCulture);

        public string GetText(string columnName) => cells[Array.IndexOf(columnNames, columnName)];

        public float GetFloat(string columnName) =>
            float.Parse(GetText(columnName), CultureInfo.InvariantCulture);
    }
}
