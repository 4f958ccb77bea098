using System;
using System.Collections.Generic;
using System.IO;
using System.Linq;
using System.Numerics;

namespace ArFieldToolkit.Replay
{
    /// <summary>The content of an exported archive, in Unity's axes.</summary>
    public sealed class Recording : IDisposable
    {
        const string ImuColumns = "timestamp_us,x,y,z";
        const double MaxTrajectoryFrameCount = 10000;

        readonly Stream stream;
        readonly StoredZipArchive archive;
        readonly long[] displayedTimestampsUs;
        readonly LocalizationEvent[] fixes;

        Recording(Stream stream)
        {
            this.stream = stream;
            archive = new StoredZipArchive(stream);
            ManifestJson manifest = archive.ReadManifest();
            ImageSizePx = new Vector2(manifest.camera.width, manifest.camera.height);
            ImageRotationDeg = manifest.camera.imageRotationDeg;

            Frames = archive.ReadTable("frames.csv", Frame.Columns);
            Accelerometer = archive.ReadTable("accelerometer.csv", ImuColumns);
            Gyroscope = archive.ReadTable("gyroscope.csv", ImuColumns);
            if (Frames.RowCount == 0) throw new InvalidDataException("The recording has no frames.");
            DurationUs = Frames.GetRow(Frames.RowCount - 1).TimestampUs;
            Trajectory = SampleFrames().Where(frame => frame.IsTracking).ToArray();

            long[] imageTimestampsUs = archive.ReadImageTimestampsUs();
            HasImages = imageTimestampsUs.Length > 0;
            displayedTimestampsUs = HasImages
                ? imageTimestampsUs
                : Frames.GetRowsBetween(0, DurationUs).Select(row => row.TimestampUs).ToArray();

            Localizations = archive.ReadLocalizations()
                .Select(json => new LocalizationEvent(json, FindFrame(json.timestampUs), DurationUs))
                .OrderBy(localization => localization.ResponseTimeUs)
                .ToArray();
            fixes = Localizations.Where(localization => localization.HasFix).ToArray();
            HasMap = manifest.type == "diagnostic_recording" || Localizations.Count > 0;
            Annotations = archive.ReadAnnotations().Select(json => new Annotation(json)).ToArray();
        }

        public long DurationUs { get; }
        public bool HasImages { get; }

        /// <summary>If false, the map frame is the recording's world frame.</summary>
        public bool HasMap { get; }

        /// <summary>Evenly spaced tracking frames, few enough to draw.</summary>
        public IReadOnlyList<Frame> Trajectory { get; }

        /// <summary>Sorted by response time.</summary>
        public IReadOnlyList<LocalizationEvent> Localizations { get; }

        public IReadOnlyList<Annotation> Annotations { get; }

        internal Vector2 ImageSizePx { get; }
        internal int ImageRotationDeg { get; }
        internal CsvTable Frames { get; }
        internal CsvTable Accelerometer { get; }
        internal CsvTable Gyroscope { get; }

        /// <exception cref="InvalidDataException">The message names the cause.</exception>
        public static Recording Open(string path)
        {
            Stream stream = File.OpenRead(path);
            try
            {
                return new Recording(stream);
            }
            catch
            {
                stream.Dispose();
                throw;
            }
        }

        /// <summary>The last frame at or before <c>timeUs</c>.</summary>
        public Frame FindFrame(long timeUs) =>
            new Frame(Frames.GetRow(Math.Max(Frames.CountRowsUntil(timeUs) - 1, 0)));

        /// <summary>
        /// The last frame with an image at or before <c>timeUs</c>, or the one <c>offset</c> images
        /// from it. A recording without images displays every frame.
        /// </summary>
        public Frame FindDisplayedFrame(long timeUs, int offset = 0)
        {
            int totalCount = displayedTimestampsUs.Length;
            int count = Timestamps.CountUntil(
                timeUs, totalCount, index => displayedTimestampsUs[index]);
            int targetIndex = Math.Clamp(Math.Max(count - 1, 0) + offset, 0, totalCount - 1);
            return FindFrame(displayedTimestampsUs[targetIndex]);
        }

        /// <summary>The last fix that the phone had received at <c>timeUs</c>, or null.</summary>
        public LocalizationEvent FindFix(long timeUs)
        {
            int count = Timestamps.CountUntil(
                timeUs, fixes.Length, index => fixes[index].ResponseTimeUs);
            return count > 0 ? fixes[count - 1] : null;
        }

        public byte[] ReadJpeg(Frame frame) =>
            archive.ReadEntry($"images/{frame.TimestampUs:D12}.jpg");

        public void Dispose() => stream.Dispose();

        IEnumerable<Frame> SampleFrames()
        {
            int stride = (int)Math.Ceiling(Frames.RowCount / MaxTrajectoryFrameCount);
            for (int index = 0; index < Frames.RowCount; index += stride)
                yield return new Frame(Frames.GetRow(index));
        }
    }
}
