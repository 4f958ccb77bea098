using System.Runtime.Serialization;

namespace ArFieldToolkit.Replay
{
    // The members of the JSON entries that replay uses, under their recorded names.

    [DataContract]
    internal sealed class ManifestHeaderJson
    {
        [DataMember(IsRequired = true)] public int formatVersion { get; set; }
        [DataMember] public string type { get; set; }
    }

    [DataContract]
    internal sealed class ManifestJson
    {
        [DataMember(IsRequired = true)] public string type { get; set; }
        [DataMember(IsRequired = true)] public CameraJson camera { get; set; }
    }

    [DataContract]
    internal sealed class CameraJson
    {
        [DataMember(IsRequired = true)] public int width { get; set; }
        [DataMember(IsRequired = true)] public int height { get; set; }
        [DataMember(IsRequired = true)] public int imageRotationDeg { get; set; }
    }

    [DataContract]
    internal sealed class EventHeaderJson
    {
        [DataMember] public string type { get; set; }
    }

    [DataContract]
    internal sealed class LocalizationJson
    {
        [DataMember(IsRequired = true)] public long timestampUs { get; set; }
        [DataMember(IsRequired = true)] public double latencyMs { get; set; }
        [DataMember(IsRequired = true)] public string result { get; set; }
        [DataMember] public string errorCode { get; set; }
        [DataMember] public string mapId { get; set; }
        [DataMember] public float[] mapFromCamera { get; set; }
    }

    [DataContract]
    internal sealed class AnnotationJson
    {
        [DataMember(IsRequired = true)] public string id { get; set; }
        [DataMember(IsRequired = true)] public string label { get; set; }
        [DataMember(IsRequired = true)] public VectorJson position { get; set; }
        [DataMember(IsRequired = true)] public VectorJson rotation { get; set; }
    }

    [DataContract]
    internal struct VectorJson
    {
        [DataMember] public float x { get; set; }
        [DataMember] public float y { get; set; }
        [DataMember] public float z { get; set; }
        [DataMember] public float w { get; set; }
    }
}
