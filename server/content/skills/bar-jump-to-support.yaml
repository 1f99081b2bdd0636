name: Jump to support and down
japaneseName: 跳び上がりや跳び下り
japaneseReading: とびあがりやとびおり
taskGroup: support-drills
position: 1
stage: elementary-1-2
explanation: >-
  Hold a low bar with your hands as wide as your shoulders. Bend your knees and spring up. While
  you are still rising, push the bar down towards your legs until your arms are straight. Your
  legs do most of the lifting and your arms finish the job. Lean a little forward so that your
  hips rest on the bar. To come down, push yourself gently backwards and land on both feet with
  springy knees.
keyPoints:
  - text: Hold the bar and bend your knees to spring.
    keyframe: bend knees
  - text: Push the bar down while you rise.
    keyframe: press down
  - text: Rest your hips on the bar with your arms straight.
    keyframe: front support
  - text: Push back and land on two feet, still holding on.
    keyframe: land
feelCues: [Bounce and press, Like climbing out of a pool]
safetyNote: Pick a bar below chest height, and keep your chin well away from it as you come down.
requiresInstructor: false
quiz:
  - prompt: What does most of the lifting?
    options: [Your legs, Your fingers, Your neck]
    correctIndex: 0
    reason: A good spring leaves only a little work for your arms.
  - prompt: Which way do you push the bar as you rise?
    options: [Up towards your chin, Sideways, Down to your legs]
    correctIndex: 2
    reason: Pressing down sends your body up.
  - prompt: How do you get down again?
    options: [Slide down on your tummy, Push back onto both feet, Drop onto your knees]
    correctIndex: 1
    reason: A small push keeps your face clear of the bar.
