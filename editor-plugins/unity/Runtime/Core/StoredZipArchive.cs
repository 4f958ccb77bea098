using System;
using System.Collections.Generic;
using System.IO;
using System.Text;
using static System.BitConverter;

namespace ArFieldToolkit.Replay
{
    /// <summary>Reads the entries of an uncompressed ZIP file by offset.</summary>
    internal sealed class StoredZipArchive
    {
        const uint LocalHeaderSignature = 0x04034b50;
        const uint CentralHeaderSignature = 0x02014b50;
        const uint EndRecordSignature = 0x06054b50;
        const uint Zip64LocatorSignature = 0x07064b50;
        const int LocalHeaderSize = 30;
        const int CentralHeaderSize = 46;
        const int EndRecordSize = 22;
        const int Zip64LocatorSize = 20;
        const int Zip64EndRecordSize = 56;
        const int MaxCommentSize = 0xffff;
        const int Zip64ExtraId = 1;
        const long Zip64Sentinel = 0xffffffff;
        const int MethodStored = 0;

        const string TruncatedError = "The file is truncated. Copy it from the phone again.";
        const string NotZipError =
            "The file is not a ZIP archive. Choose a recording that the app exported.";
        const string DamagedError =
            "The archive's ZIP directory is damaged. Copy it from the phone again.";
        const string RecompressedError =
            "The archive was recompressed. Open the file as the app exported it.";

        readonly Stream stream;
        readonly long streamSize;
        readonly Dictionary<string, (long HeaderOffset, long Size)> entries =
            new Dictionary<string, (long HeaderOffset, long Size)>();

        public StoredZipArchive(Stream stream)
        {
            this.stream = stream;
            streamSize = stream.Length;
            long tailSize = Math.Min(streamSize, Zip64LocatorSize + EndRecordSize + MaxCommentSize);
            byte[] tail = ReadBytes(streamSize - tailSize, tailSize);
            IndexEntries(ReadCentralDirectory(tail, FindEndRecord(tail)));
        }

        public IEnumerable<string> EntryNames => entries.Keys;

        /// <summary>A missing entry reads as empty.</summary>
        public byte[] ReadEntry(string name)
        {
            if (!entries.TryGetValue(name, out var entry)) return Array.Empty<byte>();
            byte[] header = ReadBytes(entry.HeaderOffset, LocalHeaderSize);
            int headerSize = LocalHeaderSize + ToUInt16(header, 26) + ToUInt16(header, 28);
            return ReadBytes(entry.HeaderOffset + headerSize, entry.Size);
        }

        public string ReadText(string name) => Encoding.UTF8.GetString(ReadEntry(name));

        byte[] ReadBytes(long offset, long size)
        {
            RequireRange(offset, size);
            stream.Position = offset;
            return new BinaryReader(stream).ReadBytes((int)size);
        }

        void RequireRange(long offset, long size)
        {
            if (offset < 0 || size < 0 || size > Math.Min(streamSize - offset, int.MaxValue))
                throw new InvalidDataException(DamagedError);
        }

        int FindEndRecord(byte[] tail)
        {
            for (int offset = tail.Length - EndRecordSize; offset >= 0; offset--)
            {
                // Image data can contain the signature, so the comment must also end the file.
                bool endsFile = offset + EndRecordSize + ToUInt16(tail, offset + 20) == tail.Length;
                if (endsFile && ToUInt32(tail, offset) == EndRecordSignature) return offset;
            }
            bool isZip = streamSize < 4 || ToUInt32(ReadBytes(0, 4), 0) == LocalHeaderSignature;
            throw new InvalidDataException(isZip ? TruncatedError : NotZipError);
        }

        byte[] ReadCentralDirectory(byte[] tail, int endOffset)
        {
            int locatorOffset = endOffset - Zip64LocatorSize;
            if (locatorOffset < 0 || ToUInt32(tail, locatorOffset) != Zip64LocatorSignature)
                return ReadBytes(ToUInt32(tail, endOffset + 16), ToUInt32(tail, endOffset + 12));
            byte[] record = ReadBytes(ToInt64(tail, locatorOffset + 8), Zip64EndRecordSize);
            return ReadBytes(ToInt64(record, 48), ToInt64(record, 40));
        }

        void IndexEntries(byte[] directory)
        {
            int offset = 0;
            while (offset + CentralHeaderSize <= directory.Length)
            {
                int nameStart = offset + CentralHeaderSize;
                int nameEnd = nameStart + ToUInt16(directory, offset + 28);
                int extraEnd = nameEnd + ToUInt16(directory, offset + 30);
                bool hasSignature = ToUInt32(directory, offset) == CentralHeaderSignature;
                if (!hasSignature || extraEnd > directory.Length)
                    throw new InvalidDataException(DamagedError);
                if (ToUInt16(directory, offset + 10) != MethodStored)
                    throw new InvalidDataException(RecompressedError);

                // Size, compressed size and header offset, in the order of the Zip64 extra field.
                long[] fields =
                {
                    ToUInt32(directory, offset + 24),
                    ToUInt32(directory, offset + 20),
                    ToUInt32(directory, offset + 42),
                };
                ReplaceZip64Sentinels(fields, directory, nameEnd, extraEnd);
                long entrySize = fields[0];
                long headerOffset = fields[2];
                RequireRange(headerOffset, LocalHeaderSize + entrySize);
                string name = Encoding.UTF8.GetString(directory, nameStart, nameEnd - nameStart);
                entries[name] = (headerOffset, entrySize);
                offset = extraEnd + ToUInt16(directory, offset + 32);
            }
        }

        static void ReplaceZip64Sentinels(
            long[] fields, byte[] directory, int extraStart, int extraEnd)
        {
            int offset = extraStart;
            while (offset + 4 <= extraEnd && ToUInt16(directory, offset) != Zip64ExtraId)
                offset += 4 + ToUInt16(directory, offset + 2);
            offset += 4;
            for (int index = 0; index < fields.Length; index++)
            {
                if (fields[index] != Zip64Sentinel || offset + 8 > extraEnd) continue;
                fields[index] = ToInt64(directory, offset);
                offset += 8;
            }
        }
    }
}
