namespace ArFieldToolkit.Replay
{
    /// <summary>One element of annotations.json.</summary>
    public sealed class Annotation
    {
        internal Annotation(AnnotationJson json)
        {
            Id = json.id;
            Label = json.label;
            MapFromAnnotation = RigidPose.FromRecorded(new[]
            {
                json.position.x, json.position.y, json.position.z,
                json.rotation.x, json.rotation.y, json.rotation.z, json.rotation.w,
            });
        }

        public string Id { get; }
        public string Label { get; }
        public RigidPose MapFromAnnotation { get; }
    }
}
