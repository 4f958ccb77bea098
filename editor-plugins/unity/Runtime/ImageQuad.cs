using UnityEngine;
using UnityEngine.Rendering;

namespace ArFieldToolkit.Replay
{
    /// <summary>The recorded image on an unlit quad, which needs no render pipeline hook.</summary>
    internal sealed class ImageQuad : System.IDisposable
    {
        // The depth as a fraction of the far plane, with a margin for depth precision.
        const float DepthRatio = 0.9f;

        readonly Texture2D texture;
        readonly MeshRenderer renderer;
        readonly Object[] ownedObjects;
        long imageTimestampUs = -1;

        public ImageQuad()
        {
            texture = new Texture2D(2, 2, TextureFormat.RGB24, false);
            texture.wrapMode = TextureWrapMode.Clamp;
            var material = new Material(Shader.Find("Unlit/Texture")) { mainTexture = texture };
            Mesh mesh = CreateMesh();
            var quad = new GameObject("Recorded image");
            quad.AddComponent<MeshFilter>().sharedMesh = mesh;
            renderer = quad.AddComponent<MeshRenderer>();
            renderer.sharedMaterial = material;
            renderer.shadowCastingMode = ShadowCastingMode.Off;

            ownedObjects = new Object[] { quad, mesh, material, texture };
            foreach (Object owned in ownedObjects) owned.hideFlags = HideFlags.HideAndDontSave;
        }

        public void ShowFrame(RecordingPlayer player, Camera camera)
        {
            Frame frame = player.Frame;
            if (frame.TimestampUs != imageTimestampUs)
            {
                imageTimestampUs = frame.TimestampUs;
                renderer.enabled = player.Recording.HasImages
                    && texture.LoadImage(player.Recording.ReadJpeg(frame));
            }
            float depthM = camera.farClipPlane * DepthRatio;
            var sizeM = player.Geometry.ComputeQuadSizeM(frame, depthM);
            renderer.transform.localScale = new Vector3(sizeM.X, sizeM.Y, 1);
            renderer.transform.SetPose(
                camera.transform, player.Geometry.ComputeDisplayFromQuad(frame, depthM));
        }

        public void Dispose()
        {
            foreach (Object owned in ownedObjects)
            {
                // Destroy does not work in Edit mode, and DestroyImmediate fails in physics events.
                if (Application.isPlaying) Object.Destroy(owned);
                else Object.DestroyImmediate(owned);
            }
        }

        /// <summary>A centered unit square whose front, wound clockwise, faces -Z.</summary>
        static Mesh CreateMesh()
        {
            Vector2[] corners = { Vector2.zero, Vector2.up, Vector2.one, Vector2.right };
            var vertices = new Vector3[corners.Length];
            for (int index = 0; index < corners.Length; index++)
                vertices[index] = new Vector3(corners[index].x - 0.5f, corners[index].y - 0.5f, 0);
            int[] triangles = { 0, 1, 2, 0, 2, 3 };
            return new Mesh { vertices = vertices, uv = corners, triangles = triangles };
        }
    }
}
