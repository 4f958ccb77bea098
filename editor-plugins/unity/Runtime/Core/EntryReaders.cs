using System;
using System.Collections.Generic;
using System.Globalization;
using System.IO;
using System.Linq;
using System.Runtime.Serialization;
using System.Runtime.Serialization.Json;
using System.Text;
using System.Text.RegularExpressions;

namespace ArFieldToolkit.Replay
{
    /// <summary>Parses the entries of a recording, or throws InvalidDataException.</summary>
    internal static class EntryReaders
    {
        const int FormatVersion = 1;

        static readonly Regex ImageName = new Regex(@"^images/([0-9]{12})\.jpg$");

        public static ManifestJson ReadManifest(this StoredZipArchive archive)
        {
            const string name = "manifest.json";
            string text = archive.ReadText(name);
            var header = ParseJson<ManifestHeaderJson>(text, name);
            if (header.formatVersion != FormatVersion)
                throw new InvalidDataException(
                    $"Unsupported formatVersion {header.formatVersion}; " +
                    $"expected {FormatVersion}. Update AR Replay.");
            if (header.type == "diagnostic_dump")
                throw new InvalidDataException(
                    "This is a diagnostic dump, which has no frames. Export a recording.");
            return ParseJson<ManifestJson>(text, name);
        }

        public static CsvTable ReadTable(this StoredZipArchive archive, string name, string columns)
        {
            var table = new CsvTable(archive.ReadEntry(name));
            if (!columns.Split(',').All(table.HasColumn)) throw CreateEntryException(name);
            return table;
        }

        public static IEnumerable<LocalizationJson> ReadLocalizations(this StoredZipArchive archive)
        {
            const string name = "events.jsonl";
            foreach (string line in archive.ReadText(name).Split('\n').Where(line => line != ""))
            {
                if (ParseJson<EventHeaderJson>(line, name).type != "localization") continue;
                var json = ParseJson<LocalizationJson>(line, name);
                if (json.result == "localized" && json.mapFromCamera?.Length != 7)
                    throw CreateEntryException(name);
                yield return json;
            }
        }

        public static AnnotationJson[] ReadAnnotations(this StoredZipArchive archive)
        {
            const string name = "annotations.json";
            string text = archive.ReadText(name);
            return ParseJson<AnnotationJson[]>(text == "" ? "[]" : text, name);
        }

        public static long[] ReadImageTimestampsUs(this StoredZipArchive archive) =>
            archive.EntryNames
                .Select(name => ImageName.Match(name))
                .Where(match => match.Success)
                .Select(match => long.Parse(match.Groups[1].Value, CultureInfo.InvariantCulture))
                .OrderBy(timestampUs => timestampUs)
                .ToArray();

        static T ParseJson<T>(string text, string entryName)
        {
            try
            {
                var stream = new MemoryStream(Encoding.UTF8.GetBytes(text));
                object value = new DataContractJsonSerializer(typeof(T)).ReadObject(stream);
                if (value == null) throw CreateEntryException(entryName);
                return (T)value;
            }
            catch (SerializationException cause)
            {
                throw CreateEntryException(entryName, cause);
            }
        }

        static Exception CreateEntryException(string entryName, Exception cause = null) =>
            new InvalidDataException(
                $"{entryName} is missing or damaged. Choose a recording that the app exported.",
                cause);
    }
}
