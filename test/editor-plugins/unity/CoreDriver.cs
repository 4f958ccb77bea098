using System;
using System.Collections.Generic;
using System.Globalization;
using System.IO;
using System.Linq;
using System.Numerics;
using System.Runtime.Serialization.Json;
using ArFieldToolkit.Replay;

/// <summary>Applies each "name=value" argument to the core and prints the state after it.</summary>
static class CoreDriver
{
    const float NearM = 0.05f;
    const float FarM = 1000;
    const float QuadDepthM = 900;

    static readonly RecordingPlayer Player = new RecordingPlayer();
    static readonly List<object> Events = new List<object>();
    static readonly Dictionary<string, object> State = new Dictionary<string, object>();
    static double speed = 1;
    static bool loop;
    static Vector3 markerInMap;
    static Vector2 viewportSizePx;

    static void Main(string[] arguments)
    {
        // A culture with a decimal comma exposes any parsing that depends on the user's locale.
        CultureInfo.CurrentCulture = new CultureInfo("de-DE");
        RecordEvents();
        foreach (string argument in arguments)
        {
            Events.Clear();
            string[] parts = argument.Split('=');
            RunCommand(parts.First(), parts.Last());
            PrintState();
        }
    }

    static void RecordEvents()
    {
        Player.Finished += () => RecordEvent("finished");
        Player.FrameChanged += frame => RecordEvent("frame", frame.TimestampUs);
        Player.TrackingStatusChanged += status => RecordEvent("tracking", status);
        Player.LocalizationReceived += received =>
            RecordEvent("localization", received.TimestampUs, received.Result, received.ErrorCode);
        Player.AccelerometerSampled += (timestampUs, sample) =>
            RecordEvent("accelerometer", timestampUs, sample.X, sample.Y, sample.Z);
        Player.GyroscopeSampled += (timestampUs, sample) =>
            RecordEvent("gyroscope", timestampUs, sample.X, sample.Y, sample.Z);
    }

    static void RecordEvent(params object[] fields) => Events.Add(fields);

    static void RunCommand(string command, string value)
    {
        switch (command)
        {
            case "open": OpenArchive(value); break;
            case "play": Player.Play(); break;
            case "pause": Player.Pause(); break;
            case "seek": Player.Seek(long.Parse(value)); break;
            case "step": Player.Step(int.Parse(value)); break;
            case "advance": Player.Advance(ParseNumber(value, 0), speed, loop); break;
            case "speed": speed = ParseNumber(value, 0); break;
            case "loop": loop = bool.Parse(value); break;
            case "seek_on_frame": Player.FrameChanged += _ => Player.Seek(long.Parse(value)); break;
            case "trajectory": ReportTrajectory(); break;
            case "marker":
                markerInMap = new Vector3(
                    ParseNumber(value, 0), ParseNumber(value, 1), -ParseNumber(value, 2));
                break;
            case "viewport":
                viewportSizePx = new Vector2(ParseNumber(value, 0), ParseNumber(value, 1));
                break;
            case "render": RenderFrame(value); break;
            default: throw new ArgumentException($"Unknown command {command}");
        }
    }

    static float ParseNumber(string list, int index) =>
        float.Parse(list.Split(',')[index], CultureInfo.InvariantCulture);

    static void OpenArchive(string path)
    {
        try
        {
            Player.Open(path);
            viewportSizePx = Player.Geometry.SizePx;
            State["error"] = "";
        }
        catch (Exception error) when (error is InvalidDataException || error is IOException)
        {
            State["error"] = error.Message;
        }
    }

    static void ReportTrajectory() =>
        State["trajectory"] = Player.Recording.Trajectory.Select(ListPoseValues).ToArray();

    static object ListPoseValues(Frame frame)
    {
        Vector3 position = frame.WorldFromCamera.Position;
        Quaternion rotation = frame.WorldFromCamera.Rotation;
        return new object[]
            { position.X, position.Y, position.Z, rotation.X, rotation.Y, rotation.Z, rotation.W };
    }

    /// <summary>Writes the quad's texture and reports where things fall in the viewport.</summary>
    static void RenderFrame(string texturePath)
    {
        File.WriteAllBytes(texturePath, Player.Recording.ReadJpeg(Player.Frame));
        RigidPose displayFromMap =
            Player.Geometry.ComputeWorldFromDisplay(Player.Frame).Invert() * Player.WorldFromMap;
        RigidPose mapFromAnnotation = Player.Recording.Annotations[0].MapFromAnnotation;
        State["texturePath"] = texturePath;
        State["viewportSize"] = new object[] { viewportSizePx.X, viewportSizePx.Y };
        State["marker"] = ProjectPoint(displayFromMap.TransformPoint(markerInMap));
        State["annotation"] = ProjectPoint((displayFromMap * mapFromAnnotation).Position);
        State["quadTopLeft"] = ProjectQuadVertex(-0.5f, 0.5f);
        State["quadTopRight"] = ProjectQuadVertex(0.5f, 0.5f);
        State["quadBottomLeft"] = ProjectQuadVertex(-0.5f, -0.5f);
    }

    static object[] ProjectQuadVertex(float x, float y)
    {
        Vector2 sizeM = Player.Geometry.ComputeQuadSizeM(Player.Frame, QuadDepthM);
        RigidPose displayFromQuad = Player.Geometry.ComputeDisplayFromQuad(Player.Frame, QuadDepthM);
        return ProjectPoint(displayFromQuad.TransformPoint(new Vector3(x * sizeM.X, y * sizeM.Y, 0)));
    }

    static object[] ProjectPoint(Vector3 pointInDisplay)
    {
        // A Unity camera faces +Z, and its view matrix negates Z.
        var pointInView = new Vector4(pointInDisplay.X, pointInDisplay.Y, -pointInDisplay.Z, 1);
        float[] clip = Player.Geometry
            .ComputeProjectionRows(Player.Frame, viewportSizePx.X / viewportSizePx.Y, NearM, FarM)
            .Select(row => Vector4.Dot(row, pointInView))
            .ToArray();
        if (Math.Abs(clip[2]) > clip[3])
            throw new ArgumentException($"pointInDisplay {pointInDisplay} is clipped in depth");
        return new object[]
        {
            (1 + clip[0] / clip[3]) / 2 * viewportSizePx.X,
            (1 - clip[1] / clip[3]) / 2 * viewportSizePx.Y,
        };
    }

    static void PrintState()
    {
        State["timeUs"] = Player.TimeUs;
        State["isPlaying"] = Player.IsPlaying;
        State["frameTimestampUs"] = Player.Frame?.TimestampUs ?? -1;
        State["isMapVisible"] = Player.IsMapVisible;
        State["labels"] =
            Player.Recording?.Annotations.Select(annotation => (object)annotation.Label).ToArray();
        State["events"] = Events.ToArray();
        var settings = new DataContractJsonSerializerSettings
        {
            UseSimpleDictionaryFormat = true,
            KnownTypes = new[] { typeof(object[]) },
        };
        new DataContractJsonSerializer(State.GetType(), settings)
            .WriteObject(Console.OpenStandardOutput(), State);
        Console.WriteLine();
    }
}
